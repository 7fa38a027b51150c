import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RAISED } from '@/constants/theme';
import { useQuestion } from '@/hooks/ui/use-question';

import { Button } from './Button';
import { Copy } from './Copy';
import { Dialog } from './Dialog';
import { IconSquare } from './Icon';

/** Draws the confirmation card of `ask`. */
export function QuestionHost(): ReactElement | null {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const question = useQuestion((state) => state.question);
  if (!question) return null;

  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), destructive, answer } = question;
  return (
    <Dialog role="alertdialog" label={title} onDismiss={() => answer('dismiss')}>
      <View className="max-h-[85%] w-full max-w-lg px-3" style={{ paddingBottom: bottom + 16 }}>
        <View className="shrink items-center gap-3 rounded-sheet bg-card p-6" style={RAISED}>
          <IconSquare
            name={destructive ? 'alert-triangle' : 'help-circle'}
            tone={destructive ? 'alert' : 'brand'}
            size={56}
          />
          <Copy role="heading" aria-level={2} variant="heading" className="max-w-full text-center">
            {title}
          </Copy>
          <ScrollView className="w-full">
            <Copy variant="note" ink="neutral" className="text-center">
              {message}
            </Copy>
          </ScrollView>
          <View className="mt-2 w-full flex-row gap-3">
            <Button label={cancelLabel} kind="outline" className="flex-1" onPress={() => answer('cancel')} />
            <Button
              label={confirmLabel}
              kind={destructive ? 'danger' : 'primary'}
              className="flex-1"
              onPress={() => answer('confirm')}
            />
          </View>
        </View>
      </View>
    </Dialog>
  );
}
