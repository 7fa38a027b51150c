import { PROBLEM_TEXTS } from '@/domain/rows';

import { common } from './common';
import { editor } from './editor';

export const en = {
  common,
  editor,
  problems: PROBLEM_TEXTS,
} as const;
