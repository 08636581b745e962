import { loadPictureContent, planScene } from '@ruya/illustrator';
import { loadInterpreter } from '@ruya/interpreter';
import { expect, it } from 'vitest';
import { briefOf } from './brief';

const interpreter = loadInterpreter();
const content = loadPictureContent();
const sceneOf = (text) =>
  planScene(
    content,
    briefOf(interpreter, text, { sign: 'leo', gender: 'female', date: '2027-01-06', seed: text, variant: 0 }),
  );

it.each([
  ['Gölün kenarındaydım, suda kuğular yüzüyordu.', 'lake'],
  ['Gölde yüzen ördekler gördüm.', 'lake'],
  ['Gölde kuğularla yüzüyordum.', 'underwater'],
  ['Gölde yüzerek karşıya geçtim.', 'underwater'],
])('takes her under water only where she swims herself: %s', (text, setting) =>
  expect(sceneOf(text).setting).toBe(setting),
);

it('poses her by what she does or suffers, and not by what she watches', () => {
  expect(sceneOf('Sokakta çocuklar koşuyordu, ben yürüyordum.').figure.pose).toBe('walking');
  expect(sceneOf('Sokakta bir köpek beni kovalıyordu.').figure.pose).toBe('running');
});

it('draws nothing of her waking life', () => {
  const { setting, emblems, english } = sceneOf(
    'Dün bütün gün hastanedeydim. Rüyamda dağda bir kurt gördüm. Uyanınca mutfağa gittim.',
  );
  expect(english.symbols.join()).toMatch(/wolf/);
  expect([setting, emblems]).toEqual(['mountains', []]);
});
