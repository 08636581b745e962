import { echoSentence } from './wording';

test.each([
  ['deniz', 'nature', 3, 5, '2027-01-02', 'Bu ay üçüncü kez rüyanda deniz gördün.'],
  ['deniz', 'nature', 2, 2, '2026-01-02', 'Ocak ayında ikinci kez rüyanda deniz gördün.'],
  ['inek', 'animals', 1, 2, '2027-01-02', 'İkinci kez rüyanda inek gördün.'],
  ['uçmak', 'actions', 11, 30, '2027-01-02', '“Uçmak” bu ay 11. kez rüyana girdi.'],
])('%s (%s), %i times that month and %i in all, on %s', (symbol, group, inMonth, total, date, sentence) => {
  const echo = { id: '', lastSeen: '', symbol, group, inMonth, total };
  expect(echoSentence(echo, date, '2027-01-20')).toBe(sentence);
});
