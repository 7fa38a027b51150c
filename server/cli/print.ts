/** Control characters but the line break, and the marks that turn the direction of writing. */
const STEERS_A_TERMINAL = /[\0-\t\v-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]/g;

function harmless(lines: string[]): string {
  return lines.join('\n').replace(STEERS_A_TERMINAL, '\ufffd');
}

/** Commands print through these, since stored names and the cells of a file are other people's text. */
export function print(...lines: string[]): void {
  console.log(harmless(lines));
}

export function printError(...lines: string[]): void {
  console.error(harmless(lines));
}
