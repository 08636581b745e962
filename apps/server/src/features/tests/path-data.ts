const NUMBER = String.raw`[\s,]*-?(?:\d+\.\d+|\d+(?!\.\d)|\.\d+)(?!\d)`;
const FLAG = String.raw`[\s,]*[01]`;
const numbers = (count: number): string => `(?:${NUMBER}){${count}}`;

const COMMANDS = [
  `[HV]${numbers(1)}(?:${NUMBER})*`,
  `[MLT](?:${numbers(2)})+`,
  `[SQ](?:${numbers(4)})+`,
  `C(?:${numbers(6)})+`,
  `A(?:${numbers(3)}${FLAG}${FLAG}${numbers(2)})+`,
  'Z',
];
const COMMAND = new RegExp(String.raw`^(?:${COMMANDS.join('|')})\s*$`, 'i');

/** A browser draws a broken path as far as it can, but Android's parser throws, so one must never reach the app. */
export function isPathData(text: string): boolean {
  return text.startsWith('M') && text.split(/(?=[a-z])/i).every((command) => COMMAND.test(command));
}
