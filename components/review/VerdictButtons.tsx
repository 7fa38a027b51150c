import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, FormSheet, FormText } from '@/components/ui';
import { mayReturn, returnFields, type Answer, type ReviewDetail } from '@/domain/review';
import type { Verdict } from '@/domain/rows';
import { useGiveVerdict } from '@/hooks/review/use-verdicts';
import { useCheckedForm } from '@/hooks/ui/use-checked-form';
import { showFailure, showToast } from '@/hooks/ui/use-shown-toast';

function ReturnSheet(props: { onReturn: (note: string) => Promise<void>; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useCheckedForm(returnFields, { note: '' });
  return (
    <FormSheet
      title={t('review.visit.returnTitle')}
      form={form}
      submitLabel={t('review.visit.returnToStore')}
      onSubmit={({ note }) => props.onReturn(note)}
      onClose={props.onClose}
    >
      <FormText
        control={form.control}
        name="note"
        label={t('review.visit.returnNote')}
        hint={t('review.visit.returnHint')}
        multiline
      />
    </FormSheet>
  );
}

interface VerdictButtonsProps {
  detail: ReviewDetail;
  visitId: string;
  verdict: Verdict | null;
  onAnswered: () => void;
}

/** An answer can be changed: the last one counts. */
export function VerdictButtons({ detail, visitId, verdict, onAnswered }: VerdictButtonsProps): ReactElement {
  const { t } = useTranslation();
  const give = useGiveVerdict();
  const [isReturning, setIsReturning] = useState(false);
  const { store } = detail.row;

  async function answer(given: Answer, text: string): Promise<void> {
    await give([{ storeId: store.id, visitId }], given);
    setIsReturning(false);
    showToast({ text });
    onAnswered();
  }

  const accept = (): void =>
    void answer({ verdict: 'accepted', note: '' }, t('review.accepted', { count: 1 })).catch(showFailure);
  return (
    <View className="w-full max-w-md flex-row gap-2 self-end">
      {mayReturn(detail) && (
        <Button
          className="flex-1"
          kind="outline"
          icon="corner-up-left"
          label={t('review.visit.return')}
          onPress={() => setIsReturning(true)}
        />
      )}
      <Button
        className="flex-1"
        icon="check"
        label={t('review.visit.accept')}
        disabled={verdict?.verdict === 'accepted'}
        onPress={accept}
      />
      {isReturning && (
        <ReturnSheet
          onReturn={(note) => answer({ verdict: 'returned', note }, t('review.visit.returned', { store: store.name }))}
          onClose={() => setIsReturning(false)}
        />
      )}
    </View>
  );
}
