import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { colours, type Tone } from '@/constants/theme';

import { Button } from './Button';
import { Copy } from './Copy';
import { IconSquare, type IconName } from './Icon';

interface PlaceholderProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** What to do next. */
  children?: ReactNode;
}

/** Stands where content would be. */
export function Placeholder({ icon, title, message, tone, children }: PlaceholderProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 p-8">
      <IconSquare name={icon} tone={tone} size={64} />
      <Copy variant="heading" className="mt-2 text-center">
        {title}
      </Copy>
      {message ? (
        <Copy variant="note" ink="neutral" className="max-w-xs text-center">
          {message}
        </Copy>
      ) : null}
      {children ? <View className="mt-3 min-w-48 gap-2">{children}</View> : null}
    </View>
  );
}

export function Loading(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="grow items-center justify-center p-8">
      <ActivityIndicator size="large" color={colours.brand.DEFAULT} aria-label={t('common.loading')} />
    </View>
  );
}

export function LoadFailure({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Placeholder icon="alert-triangle" tone="alert" title={t('common.loadFailed')} message={error.message}>
      <Button label={t('common.tryAgain')} kind="tinted" onPress={onRetry} />
    </Placeholder>
  );
}

export function NoMatches({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  return <Placeholder icon="search" title={t('common.noMatches', { query })} message={t('common.noMatchesHint')} />;
}
