import { PROBLEM_TEXTS } from '@/domain/rows';

import { common } from './common';

export const en = {
  common,
  problems: PROBLEM_TEXTS,
} as const;
