import { z } from 'zod';

import { GTIN_PATTERN, isValidGtin } from './gtin';
import { MAX_DIMENSION_CM, MIN_DIMENSION_CM, roundCm, type Cm } from './length';
import { problem, type ProblemKey } from './problems';

/** An overfull fixture stores x far past its own edges, so offsets are only kept sane. */
const MAX_OFFSET_CM = 1e10;

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

type TextLimit = 20 | 80 | 200 | 255 | 2000;

export function text(limit: TextLimit): z.ZodString {
  return z
    .string(problem('text'))
    .trim()
    .max(limit, problem(`max${limit}`))
    .refine((value) => !UNSTORABLE.test(value), problem('text'));
}

export function requiredText(limit: TextLimit): z.ZodString {
  return text(limit).min(1, problem('required'));
}

export function count(most: number, key: ProblemKey): z.ZodNumber {
  return z.number(problem(key)).int(problem(key)).min(1, problem(key)).max(most, problem(key));
}

/** Holds a planogram of the largest size with its products, and fits in a push. */
const MAX_JSON_LENGTH = 6_000_000;

/** Structured data, kept as text. Whoever reads it checks its shape. */
export const jsonText = z
  .string(problem('text'))
  .max(MAX_JSON_LENGTH, problem('tooLarge'))
  .refine((value) => !UNSTORABLE.test(value), problem('text'));

export const id = z.guid(problem('id'));

export const dimension: z.ZodType<Cm, number> = z
  .number(problem('dimension'))
  .overwrite(roundCm)
  .min(MIN_DIMENSION_CM, problem('dimension'))
  .max(MAX_DIMENSION_CM, problem('dimension'));

export const offset: z.ZodType<Cm, number> = z
  .number(problem('offset'))
  .overwrite(roundCm)
  .min(-MAX_OFFSET_CM, problem('offset'))
  .max(MAX_OFFSET_CM, problem('offset'));

export const upc = z
  .string(problem('upcDigits'))
  .trim()
  .regex(GTIN_PATTERN, { ...problem('upcDigits'), abort: true })
  .refine(isValidGtin, problem('upcCheckDigit'));

export const email = text(255)
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@]+$/, problem('email'));

export const password = z.string(problem('password')).min(8, problem('password')).max(200, problem('password'));
