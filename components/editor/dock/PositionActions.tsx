import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Copy, Icon, MenuRow, type IconName } from '@/components/ui';
import { useBuilding } from '@/hooks/editor/use-building';
import { useClipboard } from '@/hooks/editor/use-clipboard';
import { editorState, openSheet } from '@/hooks/editor/use-editor';
import { usePositionActions } from '@/hooks/editor/use-position-actions';
import { oncePerTap } from '@/hooks/ui/use-tap-shield';

interface TileProps {
  icon: IconName;
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

function Tile({ icon, label, disabled, onPress }: TileProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={oncePerTap(onPress)}
      className={`min-h-16 grow basis-1/4 items-center justify-center gap-1 rounded-input bg-page px-1 py-2 active:bg-line ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} ink="brand" />
      <Copy variant="tag" className="text-center">
        {label}
      </Copy>
    </Pressable>
  );
}

/** It reads nothing that a change of facings alters, and so is not drawn again with one. */
export function PositionActions(): ReactElement {
  const { t } = useTranslation();
  const { mirror, remove } = usePositionActions();
  const { fill } = useBuilding();
  const { held, copy, paste } = useClipboard();
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <Tile icon="rotate-cw" label={t('editor.turn')} onPress={() => openSheet('turn')} />
        <Tile icon="layers" label={t('editor.fillDepth')} onPress={() => fill(editorState().selection)} />
        <Tile icon="repeat" label={t('editor.mirrorPosition')} onPress={mirror} />
        <Tile icon="refresh-cw" label={t('editor.replace')} onPress={() => openSheet('replace')} />
        <Tile icon="copy" label={t('editor.copy')} onPress={copy} />
        <Tile icon="clipboard" label={t('editor.paste')} disabled={!held} onPress={paste} />
      </View>
      <View>
        <MenuRow
          icon="info"
          label={t('editor.details')}
          hint={t('editor.menuHints.details')}
          onPress={() => openSheet('details')}
        />
        <MenuRow icon="trash-2" label={t('editor.deletePosition')} destructive onPress={remove} />
      </View>
    </View>
  );
}
