/** Trims `text`, collapses its inner white space and composes its accents. */
export function normalizeText(text: string): string {
  return text.normalize('NFC').trim().replace(/\s+/g, ' ');
}

/** Counts the code points of the normalised text, so that a surrogate pair is one character. */
export function countCharacters(text: string): number {
  return Array.from(normalizeText(text)).length;
}

export type LengthError = 'empty' | 'tooLong';

export function validateLength(text: string, maxLength: number): LengthError | null {
  const characterCount = countCharacters(text);
  if (characterCount === 0) return 'empty';
  return characterCount > maxLength ? 'tooLong' : null;
}

/** Returns a form of `text` that is equal for texts that differ only in case, width or spacing. */
export function foldCase(text: string): string {
  // Upper case also equates "ß" with "ss" and both forms of the Greek sigma.
  return normalizeText(text).normalize('NFKC').toUpperCase();
}
