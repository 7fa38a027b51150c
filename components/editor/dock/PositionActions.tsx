import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MenuRow, Tile, type TileProps } from '@/components/ui';
import { useBuilding } from '@/hooks/editor/use-building';
import { useClipboard } from '@/hooks/editor/use-clipboard';
import { editorState, openSheet } from '@/hooks/editor/use-editor';
import { usePositionActions } from '@/hooks/editor/use-position-actions';

function ActionTile(props: Omit<TileProps, 'className'>): ReactElement {
  return <Tile {...props} iconInk="brand" className="min-h-16 grow basis-1/4 bg-page py-2 active:bg-line" />;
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
        <ActionTile icon="rotate-cw" label={t('editor.turn')} onPress={() => openSheet('turn')} />
        <ActionTile icon="layers" label={t('editor.fillDepth')} onPress={() => fill(editorState().selection)} />
        <ActionTile icon="repeat" label={t('editor.mirrorPosition')} onPress={mirror} />
        <ActionTile icon="refresh-cw" label={t('editor.replace')} onPress={() => openSheet('replace')} />
        <ActionTile icon="copy" label={t('editor.copy')} onPress={copy} />
        <ActionTile icon="clipboard" label={t('editor.paste')} disabled={!held} onPress={paste} />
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
