import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Copy, Icon, type IconName } from '@/components/ui';
import { useActiveRule } from '@/hooks/editor/use-active-rule';
import { openSheet, useEditor } from '@/hooks/editor/use-editor';
import { openPicker } from '@/hooks/editor/use-picker';
import { changeViewSettings, useViewSettings } from '@/hooks/editor/use-view-settings';

interface ToolProps {
  icon: IconName;
  caption: string;
  /** For screen readers, where the caption alone says too little. */
  label?: string;
  /** Given for a tool that is switched on and off. */
  checked?: boolean;
  lit?: boolean;
  onPress: () => void;
}

function Tool({ icon, caption, label = caption, checked, lit = checked, onPress }: ToolProps): ReactElement {
  const ink = lit ? 'brand' : 'neutral';
  return (
    <Pressable
      role={checked === undefined ? 'button' : 'switch'}
      aria-checked={checked}
      aria-label={label}
      onPress={onPress}
      className="min-h-14 min-w-11 max-w-24 grow items-center justify-center gap-0.5 rounded-input active:bg-fill"
    >
      <View className={`h-7 w-9 items-center justify-center rounded-full ${lit ? 'bg-brand-tint' : 'bg-transparent'}`}>
        <Icon name={icon} ink={ink} />
      </View>
      <Copy variant="tiny" ink={ink} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {caption}
      </Copy>
    </Pressable>
  );
}

export function Toolbar(): ReactElement {
  const { t } = useTranslation();
  const isPicking = useEditor((state) => state.isPicking);
  const showImages = useViewSettings((settings) => settings.showImages);
  const showLabels = useViewSettings((settings) => settings.showLabels);
  const highlighting = useActiveRule() !== null;
  return (
    <View className="flex-row justify-center border-t border-line bg-card">
      <Tool
        icon="layout"
        caption={t('editor.tools.fixture')}
        label={t('editor.addFixture')}
        onPress={() => openSheet('addFixture')}
      />
      <Tool
        icon="package"
        caption={t('editor.tools.product')}
        label={t('editor.addProduct')}
        lit={isPicking}
        onPress={openPicker}
      />
      <Tool
        icon="image"
        caption={t('editor.tools.images')}
        checked={showImages}
        onPress={() => changeViewSettings({ showImages: !showImages })}
      />
      <Tool
        icon="type"
        caption={t('editor.tools.labels')}
        checked={showLabels}
        onPress={() => changeViewSettings({ showLabels: !showLabels })}
      />
      <Tool
        icon="droplet"
        caption={t('editor.tools.highlight')}
        lit={highlighting}
        onPress={() => openSheet('highlight')}
      />
      <Tool icon="file-text" caption={t('editor.tools.pdf')} onPress={() => openSheet('pdf')} />
      <Tool icon="more-horizontal" caption={t('editor.tools.more')} onPress={() => openSheet('menu')} />
    </View>
  );
}
