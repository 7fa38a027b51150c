/** For equality that ignores case, as in store codes and highlight rules. */
export function foldCase(text: string): string {
  return text.trim().normalize('NFC').toLowerCase();
}

/** For search, which also ignores accents: "creme" finds "Crème". */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
