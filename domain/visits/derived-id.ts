const WORD = 2 ** 32;

function wordsOf(id: string): number[] {
  return (id.replaceAll('-', '').match(/.{8}/g) ?? []).map((word) => parseInt(word, 16));
}

/** The sum of two UUIDs: the same on every device, as unlikely to repeat as they are, and never `id` again. */
export function derivedId(id: string, salt: string): string {
  const addends = wordsOf(salt);
  return wordsOf(id)
    .map((word, at) => ((word + (addends[at] ?? 0)) % WORD).toString(16).padStart(8, '0'))
    .join('')
    .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
