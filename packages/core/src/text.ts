// No Intl and no toLocale…Case here: their Turkish support differs between phones.

/** Her text as it is stored and counted: NFC, LF line ends, trimmed. */
export function cleanText(text: string): string {
  return text.normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

/** The length that every limit refers to: code points of the cleaned text. */
export function textLength(text: string): number {
  return Array.from(cleanText(text)).length;
}

export function lowerCase(text: string): string {
  return text.replace(/İ/g, 'i').replace(/I/g, 'ı').toLowerCase();
}

export function upperCase(text: string): string {
  return text.replace(/i/g, 'İ').toUpperCase();
}

export function capitalize(text: string): string {
  return upperCase(text.slice(0, 1)) + text.slice(1);
}

/** Lower case without diacritics, so that "IŞIK", "ışık" and "isik" compare equal. */
export function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ı/g, 'i');
}

/** "a", "a ve b", "a, b ve c". */
export function listOf(items: readonly string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} ve ${items.at(-1)}`;
}
