import { PROBLEM_TEXTS } from '@/domain/rows';

import { catalogue } from './catalogue';
import { common } from './common';
import { editor } from './editor';
import { importing } from './importing';
import { team } from './team';

export const en = {
  catalogue,
  common,
  editor,
  importing,
  problems: PROBLEM_TEXTS,
  team,
} as const;
