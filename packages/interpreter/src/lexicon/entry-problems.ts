import type { ContentFile, ContentFolder, ContentProblem } from '@ruya/content';
import type { Entry } from './symbol';

/** What no schema sees: an id, a word or a meaning that two entries share. */
export function entryProblems(content: ContentFolder, files: ContentFile<Entry[]>[]): ContentProblem[] {
  const problems: ContentProblem[] = [];
  const owners = {
    id: new Map<string, Entry>(),
    word: new Map<string, Entry>(),
    meaning: new Map<string, Entry>(),
  };

  for (const { file, data } of files) {
    data.forEach((entry, index) => {
      const claim = (kind: keyof typeof owners, value: string, ...path: PropertyKey[]): void => {
        const owner = owners[kind].get(value) ?? entry;
        owners[kind].set(value, owner);
        if (owner === entry) return;
        problems.push(
          content.problem(
            file,
            [index, ...path],
            `the ${kind} "${value}" already belongs to "${owner.name}"`,
          ),
        );
      };
      claim('id', entry.id, 'id');
      claim('word', entry.name, 'name');
      entry.words.forEach((word, at) => claim('word', word, 'words', at));
      for (const field of ['essence', 'tradition', 'inner'] as const) claim('meaning', entry[field], field);
      entry.scenes.forEach(({ reading }, at) => claim('meaning', reading, 'scenes', at, 'reading'));
    });
  }
  return problems;
}
