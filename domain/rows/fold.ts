/** For equality that ignores case, as in store codes and highlight rules. */
export function foldCase(text: string): string {
  return text.trim().normalize('NFC').toLowerCase();
}

/** For search, which also ignores accents, apostrophes and the shape of quotes: "bakers creme" finds "Baker’s Crème". */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’ʼ´`]/g, '')
    .replace(/[“”„″]/g, '"')
    .toLowerCase();
}

/** Control characters, which nobody types, and which sort after the line break that ends a name. */
const DIGIT_COUNT_MARKS = { first: 0x10, most: 15 };

/** Folded text that sorts "North 2" before "North 12" under plain comparison: each number follows its length. */
export function sortKey(text: string): string {
  return foldForSearch(text).replace(
    /0*(\d+)/g,
    (_, digits: string) =>
      String.fromCharCode(DIGIT_COUNT_MARKS.first + Math.min(digits.length, DIGIT_COUNT_MARKS.most)) + digits,
  );
}

/** Text that sorts by `name`, and in which a search finds any part of it or of `others`. */
export function searchText(name: string, ...others: string[]): string {
  // The sort key splits "B12", so a name with digits is also there as it is typed.
  return `${sortKey(name)}\n${foldForSearch((/\d/.test(name) ? [name, ...others] : others).join('\n'))}`;
}
