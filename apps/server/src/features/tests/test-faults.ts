import { reachOf } from './reach';
import { pointsOf } from './scoring';
import { testFileSchema, type TestFile } from './test-file';

export type Fault = [path: PropertyKey[], cause: string];

const REACH_CAUSES = {
  unreachable: 'no answers make it win',
  'not found': 'a long search found no answers that make it win',
};

function keyFaults({ outcomes, questions }: TestFile): Fault[] {
  const keys = outcomes.map(({ key }) => key);
  const duplicates = keys.flatMap((key, at): Fault[] =>
    keys.indexOf(key) < at ? [[['outcomes', at, 'key'], `"${key}" is a duplicate`]] : [],
  );
  const unknown = questions.flatMap(({ options }, question) =>
    options.flatMap(({ weights }, option) =>
      Object.keys(weights)
        .filter((key) => !keys.includes(key))
        .map((key): Fault => [
          ['questions', question, 'options', option, 'weights', key],
          `unknown outcome key; this test has ${keys.join(', ')}`,
        ]),
    ),
  );
  return [...duplicates, ...unknown];
}

function reachFaults(test: TestFile): Fault[] {
  const points = pointsOf(test);
  return test.outcomes.flatMap(({ key }, at): Fault[] => {
    const reach = reachOf(points, at);
    if (reach === 'reachable') return [];
    const cause = `outcome "${key}" can't be reached: ${REACH_CAUSES[reach]} (a tie goes to the outcome listed first)`;
    return [[['outcomes', at, 'key'], cause]];
  });
}

/** A test file whose scoring works. A mistyped key is not reported again as an outcome out of reach. */
export const workingTestSchema = testFileSchema.transform((test, { issues }) => {
  const faults = keyFaults(test);
  for (const [path, message] of faults.length > 0 ? faults : reachFaults(test))
    issues.push({ code: 'custom', input: test, path, message });
  return test;
});
