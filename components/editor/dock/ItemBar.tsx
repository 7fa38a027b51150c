import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Copy, IconButton, type IconName } from '@/components/ui';
import { openSheet, select } from '@/hooks/editor/use-editor';
import { useShortcuts } from '@/hooks/editor/use-shortcuts';

interface ItemBarProps {
  title: string;
  subtitle: string;
  /** Takes the subtitle's place, so that the bar keeps its height. */
  warning?: string;
  /** Stands beside the button that opens all the item's actions. */
  mainAction: { icon: IconName; label: string; onPress: () => void };
  children: ReactNode;
}

/** What the dock shows for a selected fixture or segment. */
export function ItemBar({ title, subtitle, warning, mainAction, children }: ItemBarProps): ReactElement {
  const { t } = useTranslation();
  useShortcuts({ Escape: () => select(null) });
  return (
    <View className="grow justify-between gap-2">
      <View className="min-h-12 flex-row items-center gap-2">
        <View className="flex-1">
          <Copy variant="strong" numberOfLines={1}>
            {title}
          </Copy>
          <Copy variant="note" ink={warning ? 'caution' : 'neutral'} numberOfLines={1}>
            {warning || subtitle}
          </Copy>
        </View>
        <IconButton icon="x" label={t('editor.deselect')} onPress={() => select(null)} />
      </View>
      {children}
      <View className="flex-row gap-2">
        <Button kind="tinted" className="shrink grow" {...mainAction} />
        <Button
          kind="tinted"
          icon="more-horizontal"
          label={t('editor.actions')}
          className="grow"
          onPress={() => openSheet('actions')}
        />
      </View>
    </View>
  );
}
