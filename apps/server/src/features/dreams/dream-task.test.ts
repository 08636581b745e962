import { loadInterpreter } from '@ruya/interpreter';
import { expect, it } from 'vitest';
import { passageFault } from '../../services/text-model/passage-fault';
import { DREAM } from '../../testing/client';
import { STAND_IN_READING } from '../../testing/model-stand-in';
import { DREAM_INSTRUCTIONS } from './dream-prompt';
import { wordCount } from './fill-out';
import { inventedSymbol } from './invented-symbol';
import { tasksOf } from './sample-dreams';

const interpreter = loadInterpreter();
const taskOf = (text, sign = 'pisces') => tasksOf(interpreter, [{ text, sign }])[0];
const { summary, psychMessage, affirmation } = STAND_IN_READING;

it('grounds the model in her sign, the symbols and their meanings', () => {
  expect(taskOf(DREAM).facts).toMatchObject({
    burç: 'Balık',
    rüya: DREAM,
    semboller: { anahtar: expect.any(String) },
  });
});

it.each([
  ['summary', 'Kıyıda annenle bir anahtar arıyorsun; deniz sakin ama sen telaşlısın.', null],
  ['summary', 'Kıyıda annenle bir yüzük arıyorsun.', 'invented_symbol'],
  ['psychMessage', 'Kapanmayan bavul, eksiksiz olma isteğini anlatıyor.', 'invented_symbol'],
  ['psychMessage', 'Yılan, ertelediğin bir yüzleşmeyi anlatıyor olabilir.', 'invented_symbol'],
  ['psychMessage', 'Rüyandaki eski köprü bir geçişi anlatıyor olabilir.', 'invented_symbol'],
  ['psychMessage', 'Bu telaş, ölümü düşündürüyor.', 'invented_symbol'],
  ['psychMessage', 'Balık sezgin, kapalı bir kapıya giden yolu arıyor olabilir.', null],
])('holds a %s to her dream: %s', (name, passage, fault) => {
  expect(taskOf(DREAM).fault(name, passage)).toBe(fault);
});

it.each([
  ['Babamla kayıkta balık tutuyorduk.', 'summary', 'Babanla bir teknede olta atıyorsun.'],
  ['Camiye bir güvercin girdi.', 'summary', 'Camide kubbeden süzülen bir kuş sana eşlik ediyor.'],
  ['Saçlarımı kestim, aynaya baktım.', 'summary', 'Saçlarını makasla kesip aynaya bakıyorsun.'],
  [
    'Rahmetli dedem incir uzattı.',
    'psychMessage',
    'Dedenin gülüşü, ölümün bile silemediği bir bağ olabilir.',
  ],
  [
    'Kucağımda bir bebek ağlıyordu.',
    'psychMessage',
    'İçindeki şefkatli anne onu nasıl yatıştıracağını biliyor.',
  ],
  [
    'Bir adam beni bıçakla kovalıyordu.',
    'psychMessage',
    'Bu saldırgan, eski bir korkunun hayaleti olabilir.',
  ],
])('allows other words and figures of speech for “%s”', (dream, name, passage) => {
  expect(taskOf(dream).fault(name, passage)).toBeNull();
});

it('lets the model speak of what she only likened or denied', () => {
  expect(
    taskOf('Kuş gibi uçuyordum, yerde yılan yoktu.').fault(
      'summary',
      'Kuşlar gibi uçuyorsun, yılandan iz yok.',
    ),
  ).toBeNull();
});

it.each([
  [0, 'virgo'],
  [2, 'scorpio'],
])('accepts its own example %i', (at, sign) => {
  const [input, output] = DREAM_INSTRUCTIONS.match(/\{.*\}/g)
    .slice(at)
    .map((json) => JSON.parse(json));
  for (const [name, passage] of Object.entries(output))
    expect(passageFault(passage, 40) ?? taskOf(input.rüya, sign).fault(name, passage)).toBeNull();
});

it('rejects under 1% of good prose, for which the lexicon’s stands', () => {
  const { symbols } = interpreter.lexicon;
  const rejected = symbols.filter(
    ({ name, essence, inner }) =>
      passageFault(inner, 70) ?? inventedSymbol(interpreter.finder, inner, `${name}. ${essence}`, false),
  );
  expect(rejected.length).toBeLessThan(symbols.length / 100);
});

it.each([DREAM, 'Rüyamda bir yılan gördüm.', 'Her şey bulanıktı, pek bir şey hatırlamıyorum.'])(
  'fills a reading out to 150 words: %s',
  (text) => {
    const reading = taskOf(text).accept({ summary, psychMessage, affirmation });
    expect(wordCount(reading)).toBeGreaterThanOrEqual(150);
    expect(reading.psychMessage.startsWith(psychMessage)).toBe(true);
  },
);
