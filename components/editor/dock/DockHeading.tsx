import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Copy, IconButton } from '@/components/ui';
import { select } from '@/hooks/editor/use-editor';
import { useShortcuts } from '@/hooks/editor/use-shortcuts';

export function DockHeading({ title, subtitle }: { title: string; subtitle: string }): ReactElement {
  const { t } = useTranslation();
  useShortcuts({ Escape: () => select(null) });
  return (
    <View className="min-h-12 flex-row items-center gap-2">
      <View className="flex-1">
        <Copy variant="strong" numberOfLines={1}>
          {title}
        </Copy>
        <Copy variant="note" ink="neutral" numberOfLines={1}>
          {subtitle}
        </Copy>
      </View>
      <IconButton icon="x" label={t('editor.deselect')} onPress={() => select(null)} />
    </View>
  );
}
