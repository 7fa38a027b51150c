import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';

import { useIsNarrow } from '@/hooks/ui/use-is-narrow';
import { oncePerTap } from '@/hooks/ui/use-tap-shield';

import { Copy } from './Copy';
import { IconSquare, type IconName } from './Icon';

const SURFACE = 'rounded-card border border-line bg-card';

export function Panel({ className = '', ...rest }: ViewProps): ReactElement {
  return <View className={`${SURFACE} gap-3 p-4 ${className}`} {...rest} />;
}

interface ListCardProps {
  title: string;
  subtitle?: string;
  /** Small print under the subtitle. */
  caption?: string | null;
  /** An icon's name, which a narrow screen leaves out to make room for the words, or something that always shows. */
  leading: IconName | ReactElement;
  /** Tags under the subtitle. */
  children?: ReactNode;
  /** Controls of its own, outside the pressable part. */
  trailing?: ReactNode;
  /** More at the card's foot, outside the pressable part. */
  below?: ReactNode;
  onPress?: () => void;
  /** Makes the card this tall, with one line for each text, so that a long list can skip measuring. */
  height?: number;
  testID?: string;
}

export function ListCard({
  title,
  subtitle,
  caption,
  leading,
  children,
  trailing,
  below,
  onPress,
  height,
  testID,
}: ListCardProps): ReactElement {
  const isNarrow = useIsNarrow();
  const lines = height ? 1 : 2;
  const layout = `flex-1 flex-row items-center gap-3 self-stretch py-3 pl-4 ${trailing ? 'pr-0' : 'pr-4'}`;
  const content = (
    <>
      {typeof leading === 'string' ? !isNarrow && <IconSquare name={leading} /> : leading}
      <View className="flex-1 gap-0.5">
        <Copy variant="strong" numberOfLines={lines}>
          {title}
        </Copy>
        {subtitle ? (
          <Copy variant="note" ink="neutral" numberOfLines={lines}>
            {subtitle}
          </Copy>
        ) : null}
        {caption ? (
          <Copy variant="caption" ink="neutral" numberOfLines={lines}>
            {caption}
          </Copy>
        ) : null}
        {children ? <View className="mt-1 flex-row flex-wrap items-center gap-1.5">{children}</View> : null}
      </View>
    </>
  );
  return (
    <View className={`${SURFACE} overflow-hidden`} style={{ height }} testID={testID}>
      <View className="grow flex-row items-center">
        {onPress ? (
          <Pressable role="button" onPress={oncePerTap(onPress)} className={`${layout} active:bg-fill`}>
            {content}
          </Pressable>
        ) : (
          <View className={layout}>{content}</View>
        )}
        {trailing ? <View className="flex-row items-center pr-2">{trailing}</View> : null}
      </View>
      {below}
    </View>
  );
}
