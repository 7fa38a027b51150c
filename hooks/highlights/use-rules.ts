import { useTranslation } from 'react-i18next';

import { added, removed, singleChange, updated } from '@/domain/editing/change-set';
import { newRow, type Fields, type HighlightRule } from '@/domain/rows';
import { useLocalQuery, type LocalQuery } from '@/hooks/data/use-local-query';
import { changeViewSettings } from '@/hooks/editor/use-view-settings';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { ask } from '@/hooks/ui/use-question';
import { showToast } from '@/hooks/ui/use-shown-toast';
import { findRow } from '@/services/database/rows.queries';
import { selectHighlightRules } from '@/services/highlights/highlight-rules.queries';

export type RuleFields = Fields<'highlightRules'>;

export function useRules(): LocalQuery<HighlightRule[]> {
  return useLocalQuery(selectHighlightRules, [], ['highlightRules']);
}

interface RuleActions {
  /** The new rule becomes the active one. */
  create: (fields: RuleFields) => Promise<void>;
  change: (id: string, patch: Partial<RuleFields>) => Promise<void>;
  /** Asks first, and resolves to whether the rule is gone. */
  remove: (rule: HighlightRule) => Promise<boolean>;
}

export function useRuleActions(): RuleActions {
  const { t } = useTranslation();
  const { database } = useWorkspace();
  // A sync may have changed the rule while its form was open.
  const current = (id: string): Promise<HighlightRule | null> =>
    database.read((sql) => findRow(sql, 'highlightRules', id));

  async function create(fields: RuleFields): Promise<void> {
    const rule = newRow<'highlightRules'>(database.newId(), fields);
    await database.commit(singleChange(added('highlightRules', rule)));
    changeViewSettings({ activeRuleId: rule.id });
  }

  async function change(id: string, patch: Partial<RuleFields>): Promise<void> {
    const rule = await current(id);
    if (!rule) throw new Error(t('highlights.gone'));
    await database.commit(singleChange(updated('highlightRules', rule, patch)));
  }

  async function remove({ id, name }: HighlightRule): Promise<boolean> {
    const agreed = await ask({
      title: t('highlights.deleteTitle', { name }),
      message: t('highlights.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    const rule = agreed && (await current(id));
    if (rule) await database.commit(singleChange(removed('highlightRules', rule)));
    return agreed;
  }

  function report({ message }: Error): false {
    showToast({ kind: 'error', text: t('common.saveFailed', { reason: message }) });
    return false;
  }

  return { create, change, remove: (rule) => remove(rule).catch(report) };
}
