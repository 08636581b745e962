import { symbolSearch } from './search';

const lexicon = { 'eski sevgili': [], ışık: [], 'köpek balığı': [], köpek: ['it'], yılan: ['kobra'] };
const search = symbolSearch(
  Object.entries(lexicon).map(([name, words]) => ({ id: name, name, words, group: '', essence: '' })),
);

test.each([
  ['KÖPEK', ['köpek', 'köpek balığı']],
  ['kopegim', ['köpek']],
  ['ISIK', ['ışık']],
  ['Rüyada  yılan görmek ', ['yılan']],
  ['kobra', ['yılan']],
  ['sevgili', ['eski sevgili']],
  ['itfaiye', []],
  ['(', []],
])('"%s" finds %j', (typed, names) => {
  expect(search(typed).map(({ name }) => name)).toEqual(names);
});
