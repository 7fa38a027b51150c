import { PROBLEM_TEXTS } from '@/domain/rows';

import { account } from './account';
import { analysis } from './analysis';
import { attachments } from './attachments';
import { catalogue } from './catalogue';
import { common } from './common';
import { crash } from './crash';
import { differences } from './differences';
import { editor } from './editor';
import { editorSheets } from './editor-sheets';
import { highlights } from './highlights';
import { history } from './history';
import { importing } from './importing';
import { keeping } from './keeping';
import { layout } from './layout';
import { pdf } from './pdf';
import { publishing } from './publishing';
import { review } from './review';
import { scanning } from './scanning';
import { badge, navigation } from './shell';
import { planograms, stores } from './stores';
import { syncStatus } from './sync-status';
import { team } from './team';
import { visits } from './visits';

export const en = {
  account,
  badge,
  navigation,
  planograms,
  stores,
  analysis,
  attachments,
  catalogue,
  common,
  crash,
  pdf,
  editor,
  editorSheets,
  highlights,
  importing,
  keeping,
  layout,
  problems: PROBLEM_TEXTS,
  syncStatus,
  team,
  differences,
  history,
  publishing,
  review,
  scanning,
  visits,
} as const;
