import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { STRIP_HEIGHT } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/ui/use-is-narrow';
import { useClearOfToast } from '@/hooks/ui/use-toast-place';

import { IconButton } from './Button';
import { Copy } from './Copy';

/** A header stays in view and shares its line with buttons, so larger text would only show fewer words. */
const MOST_TEXT_SCALE = 1.3;

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Controls at the right. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, actions }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const bar = useClearOfToast();
  const smallTitle = useIsNarrow() ? 'strong' : 'heading';
  return (
    <View
      ref={bar}
      className={`min-h-14 flex-row items-center gap-1 pr-4 ${onBack ? 'pl-1' : 'pl-4'}`}
      style={{ marginTop: STRIP_HEIGHT }}
    >
      {onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
      <View className="min-w-12 flex-1">
        <Copy
          role="heading"
          variant={onBack ? smallTitle : 'display'}
          numberOfLines={onBack && !subtitle ? 2 : 1}
          maxFontSizeMultiplier={MOST_TEXT_SCALE}
        >
          {title}
        </Copy>
        {subtitle ? (
          <Copy variant="note" ink="neutral" numberOfLines={1} maxFontSizeMultiplier={MOST_TEXT_SCALE}>
            {subtitle}
          </Copy>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

/** A titled page of readable width. The app frame has already kept it clear of the status bar and notches. */
export function Screen({ children, ...header }: ScreenHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <View className="flex-1 items-center bg-page">
      <View className="w-full max-w-content flex-1 gap-1">
        <ScreenHeader {...header} />
        {children}
      </View>
    </View>
  );
}

interface ScreenBodyProps {
  children: ReactNode;
  /** The main action, kept in view under the scrolling part. */
  footer?: ReactNode;
}

/** The scrolling body of a Screen that is not a list. */
export function ScreenBody({ children, footer }: ScreenBodyProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={{ flexGrow: 1, gap: 12, paddingHorizontal: 16, paddingBottom: bottom + 24 }}
      >
        {children}
      </ScrollView>
      {footer && (
        <View className="gap-2 border-t border-line px-4 pt-2" style={{ paddingBottom: bottom + 12 }}>
          {footer}
        </View>
      )}
    </>
  );
}

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Copy role="heading" aria-level={2} variant="heading" className="mt-2">
      {children}
    </Copy>
  );
}
