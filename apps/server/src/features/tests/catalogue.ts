import { createHash } from 'node:crypto';
import { failOn, type ContentFile, type ContentFolder } from '@ruya/content';
import type { Test, TestArt, TestList } from '@ruya/core';
import { emblemFinder, type Emblem } from './emblems';
import { pointsOf, type Points } from './scoring';
import { workingTestSchema, type Fault } from './test-faults';
import { groupsFileSchema, type TestFile } from './test-file';

const GROUPS_FILE = 'test-groups.yaml';

export interface ScoredTest extends Test {
  points: Points;
  outcomes: (TestFile['outcomes'][number] & { art: TestArt })[];
}

export interface Catalogue {
  /** By group, the featured ones first, then by file name. */
  tests: ScoredTest[];
  /** Those that have a test. */
  groups: TestList['groups'];
}

/** Her answers are places among what she read, so they hold for as long as that stays the same. */
function versionOf({ questions }: TestFile): string {
  const seen = questions.map(({ text, options }) => [text, options.map(({ label }) => label)]);
  return createHash('sha256').update(JSON.stringify(seen)).digest('hex').slice(0, 16);
}

function prepare(test: TestFile, find: (name: string) => Emblem | undefined, faults: Fault[]): ScoredTest {
  const artOf = (name: string, path: PropertyKey[]): TestArt => {
    const emblem = find(name);
    if (!emblem) faults.push([path, `emblem: "${name}" is neither an icon's name nor SVG path data`]);
    return { path: '', size: 0, ...emblem, backdrop: test.backdrop };
  };
  const art = artOf(test.emblem, ['emblem']);
  return {
    ...test,
    art,
    questionCount: test.questions.length,
    version: versionOf(test),
    points: pointsOf(test),
    outcomes: test.outcomes.map((outcome, at) => ({
      ...outcome,
      art: outcome.emblem ? artOf(outcome.emblem, ['outcomes', at, 'emblem']) : art,
    })),
  };
}

export function loadCatalogue(content: ContentFolder): Catalogue {
  const groups = content.read(GROUPS_FILE, groupsFileSchema);
  const groupIds = groups.map(({ id }) => id);
  const problems = groupIds.flatMap((id, at) =>
    groupIds.indexOf(id) < at ? [content.problem(GROUPS_FILE, [at, 'id'], `duplicate id "${id}"`)] : [],
  );
  const findEmblem = emblemFinder();
  const files = content.readAll('tests', workingTestSchema);
  const place = ({ data }: ContentFile<TestFile>): number =>
    2 * groupIds.indexOf(data.group) + (data.featured ? 0 : 1);

  const tests = files
    .toSorted((a, b) => place(a) - place(b))
    .map(({ file, data }) => {
      const faults: Fault[] = [];
      const twin = files.find((other) => other.file !== file && other.data.id === data.id);
      if (twin) faults.push([['id'], `duplicate id "${data.id}": ${twin.file} has it too`]);
      if (!groupIds.includes(data.group))
        faults.push([['group'], `unknown group "${data.group}"; ${GROUPS_FILE} has ${groupIds.join(', ')}`]);
      const test = prepare(data, findEmblem, faults);
      problems.push(...faults.map(([path, cause]) => content.problem(file, path, cause)));
      return test;
    });
  failOn(problems);
  return { tests, groups: groups.filter(({ id }) => tests.some(({ group }) => group === id)) };
}
