import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Copy } from '@/components/ui';
import { CheckBox } from '@/components/ui/CheckBox';
import { awaitsVerdict, type ReviewRow } from '@/domain/review';
import type { VisitSelection } from '@/hooks/review/use-visit-selection';
import { useIsDesktop } from '@/hooks/ui/use-is-desktop';

import { nameText } from './words';

export function ChooseVisit({ row, selection }: { row: ReviewRow; selection: VisitSelection }): ReactElement | null {
  const { t } = useTranslation();
  if (!awaitsVerdict(row)) return null;
  return (
    <CheckBox
      label={t('review.choose', { name: nameText(row), store: row.store.name })}
      checked={selection.has(row)}
      onChange={(isChosen) => selection.set(row, isChosen)}
    />
  );
}

export function ChooseAll({ selection: { count, total, setAll } }: { selection: VisitSelection }): ReactElement | null {
  const { t } = useTranslation();
  return total > 0 ? <CheckBox label={t('review.chooseAll')} checked={count >= total} onChange={setAll} /> : null;
}

export function SelectionBar({ selection }: { selection: VisitSelection }): ReactElement | null {
  const { t } = useTranslation();
  const isDesktop = useIsDesktop();
  const { count, total, accept } = selection;
  if (count === 0) return null;
  return (
    <View className={`flex-row items-center gap-2 px-4 ${isDesktop ? 'pb-4' : 'border-t border-line py-2'}`}>
      {!isDesktop && <ChooseAll selection={selection} />}
      <Copy variant="label" className="flex-1">
        {t('review.chosen', { n: count, total })}
      </Copy>
      <Button icon="check" label={t('review.acceptMany', { n: count })} onPress={accept} />
    </View>
  );
}
