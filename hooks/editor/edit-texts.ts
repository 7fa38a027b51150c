import { t } from 'i18next';

import type { Warning } from '@/domain/analysis';
import type { Notice, Refusal } from '@/domain/editing';
import type { Fit } from '@/domain/layout';
import { toCm } from '@/domain/rows';

/** i18next's types want the parameters of every text that a key could name. */
type AnyParams = { cm: number; name: string; most: number; count: number };

export function refusalText(refusal: Refusal): string {
  if (refusal.code === 'invalid') return t(`problems.${refusal.params.problem}`);
  return t(`layout.refusals.${refusal.code}`, { ...refusal.params } as AnyParams);
}

export function noticeText({ code, params }: Notice): string {
  return t(`layout.notices.${code}`, { ...params } as AnyParams);
}

export function fitText({ free, overflow }: Fit): string {
  return overflow > 0 ? t('editor.overBy', { cm: toCm(overflow) }) : t('editor.free', { cm: toCm(free) });
}

export function warningText({ code, cm }: Warning): string {
  return t(`layout.warnings.${code}`, { cm });
}
