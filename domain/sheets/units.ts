export const CM_PER_UNIT = { mm: 0.1, cm: 1, m: 100, in: 2.54, ft: 30.48 } as const;

export type Unit = keyof typeof CM_PER_UNIT;

/** The units that a whole file can be said to be in. */
export const FILE_UNITS = ['mm', 'cm', 'm', 'in'] as const satisfies Unit[];

const SPELLINGS: [Unit, RegExp][] = [
  ['cm', /^(cm|centimet(re|er)s?)$/],
  ['mm', /^(mm|millimet(re|er)s?)$/],
  ['m', /^(m|met(re|er)s?)$/],
  ['in', /^(in|inch|inches|["”″])$/],
  ['ft', /^(ft|foot|feet)$/],
];

/** Reads "mm", "(Inches)" or "in.". */
export function unitNamed(text: string): Unit | undefined {
  const word = text.toLowerCase().replace(/[\s.()[\]]/g, '');
  return SPELLINGS.find(([, spelling]) => spelling.test(word))?.[0];
}
