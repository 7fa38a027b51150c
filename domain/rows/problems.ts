import type { ZodError } from 'zod';

/** Schemas report these keys. Forms translate them; the server and the command line print the English. */
export const PROBLEM_TEXTS = {
  required: 'This cannot be empty',
  text: 'This must be plain text',
  max20: 'Use at most 20 characters',
  max80: 'Use at most 80 characters',
  max200: 'Use at most 200 characters',
  max255: 'Use at most 255 characters',
  max2000: 'Use at most 2,000 characters',
  tooLarge: 'This is too large',
  date: 'Enter a date such as 2027-01-31',
  id: 'This must be a UUID',
  choice: 'Choose one of the listed values',
  dimension: 'Enter a length from 1 to 2000 cm',
  offset: 'Enter a distance in cm',
  index: 'Enter a whole number from 0',
  segmentCount: 'Enter a whole number from 1 to 99',
  shelfCount: 'Enter a whole number from 0 to 20',
  shelvesTooClose: 'That many shelves would leave no room between them',
  facingsWide: 'Enter a whole number from 1 to 99',
  facingsHigh: 'Enter a whole number from 1 to 20',
  facingsDeep: 'Enter a whole number from 1 to 50',
  upcDigits: 'A UPC has 8 to 14 digits',
  upcCheckDigit: 'The check digit does not match. Look for a typo',
  imageUrl: 'An image must be an attachment of this workspace',
  colour: 'Enter a colour such as #F97316',
  ruleNumber: 'Facings compare with a number',
  email: 'Enter an e-mail address',
  password: 'Use 8 to 200 characters',
} as const;

export type ProblemKey = keyof typeof PROBLEM_TEXTS;

export function problem(key: ProblemKey): { error: string } {
  return { error: key };
}

export function isProblemKey(message: string): message is ProblemKey {
  return Object.hasOwn(PROBLEM_TEXTS, message);
}

const MOST_PROBLEMS_NAMED = 5;

/** One English line that names each field at fault. */
export function describeProblems(error: ZodError): string {
  return error.issues
    .slice(0, MOST_PROBLEMS_NAMED)
    .map(({ path, message }) => {
      const text = isProblemKey(message) ? PROBLEM_TEXTS[message] : message;
      return path.length > 0 ? `${path.join('.')}: ${text}` : text;
    })
    .join('; ');
}
