export const CM_PER_UNIT = { mm: 0.1, cm: 1, m: 100, in: 2.54, ft: 30.48 } as const;

export type Unit = keyof typeof CM_PER_UNIT;

/** What a workspace can show its lengths in. Rows are in centimetres either way. */
export const UNITS = ['cm', 'in'] as const satisfies Unit[];

export type Units = (typeof UNITS)[number];

const SPELLINGS: [Unit, RegExp][] = [
  ['cm', /^(cm|cmt|centimet(re|er)s?)$/],
  ['mm', /^(mm|mmt|millimet(re|er)s?)$/],
  ['m', /^(m|mtr|met(re|er)s?)$/],
  ['in', /^(in|inh|inch|inches|["”″]|'')$/],
  ['ft', /^(ft|fot|foot|feet|['’′])$/],
];

/** Reads "mm", "(Inches)", "in." or a GS1 code such as "INH". */
export function unitNamed(text: string): Unit | undefined {
  const word = text.toLowerCase().replace(/[\s.()[\]]/g, '');
  return SPELLINGS.find(([, spelling]) => spelling.test(word))?.[0];
}
