import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Copy, Icon, IconButton } from '@/components/ui';
import { RAISED } from '@/constants/theme';
import { MIN_ZOOM, nextZoom } from '@/domain/camera/view';
import { faultyFixtures } from '@/domain/layout';
import { editorState, selectAndReveal, selectedPlace, useEditor } from '@/hooks/editor/use-editor';
import { useEdits } from '@/hooks/editor/use-edits';
import { useShortcuts } from '@/hooks/editor/use-shortcuts';

const CLUSTER = 'flex-row items-center rounded-input bg-card';

function UndoRedo(): ReactElement {
  const { t } = useTranslation();
  const { undo, redo } = useEdits();
  const canUndo = useEditor(({ history }) => history.done.length > 0);
  const canRedo = useEditor(({ history }) => history.undone.length > 0);
  useShortcuts({ 'Mod+z': undo, 'Mod+Shift+z': redo, 'Mod+y': redo });
  return (
    <View className={CLUSTER} style={RAISED}>
      <IconButton icon="corner-up-left" label={t('editor.undo')} disabled={!canUndo} onPress={undo} />
      <IconButton icon="corner-up-right" label={t('editor.redo')} disabled={!canRedo} onPress={redo} />
    </View>
  );
}

function showNextFaulty(): void {
  const { plan } = editorState();
  const faulty = plan ? faultyFixtures(plan) : [];
  const shown = selectedPlace(editorState())?.fixture;
  const next = faulty[(faulty.findIndex(({ fixture }) => fixture === shown) + 1) % faulty.length];
  if (next) selectAndReveal({ kind: 'fixture', id: next.fixture.fixture.id });
}

function FaultCounter({ narrow }: { narrow: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { count, allOverfull } = useEditor(
    useShallow(({ plan }) => {
      const faulty = plan ? faultyFixtures(plan) : [];
      return { count: faulty.length, allOverfull: faulty.every(({ fixture }) => fixture.overflow > 0) };
    }),
  );
  if (count === 0) return null;
  return (
    <Pressable
      role="button"
      testID="overfull-counter"
      aria-label={t(allOverfull ? 'editor.nextOverfull' : 'layout.nextFaulty', { count })}
      onPress={showNextFaulty}
      className="min-h-11 min-w-11 shrink flex-row items-center justify-center gap-1 rounded-input bg-alert-solid px-2 active:bg-alert"
      style={RAISED}
    >
      {!narrow && <Icon name="alert-triangle" size={14} ink="inverse" />}
      <Copy variant="label" ink="inverse" numberOfLines={1} maxFontSizeMultiplier={1.2} className="shrink">
        {t(allOverfull ? 'editor.overfull' : 'layout.faulty', { count })}
      </Copy>
    </Pressable>
  );
}

interface CanvasControlsProps {
  zoom: number;
  /** The narrowest phones have no room for the percentage, or for the red counter's icon. */
  narrow: boolean;
  onZoom: (direction: 1 | -1) => void;
  onFit: () => void;
}

/** Floats along the bottom of the canvas, where a fitted planogram leaves it room. */
export function CanvasControls({ zoom, narrow, onZoom, onFit }: CanvasControlsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="absolute bottom-2 left-2 right-2 flex-row justify-between gap-1" pointerEvents="box-none">
      <UndoRedo />
      <FaultCounter narrow={narrow} />
      <View className={CLUSTER} style={RAISED}>
        <IconButton
          icon="zoom-out"
          label={t('editor.zoomOut')}
          disabled={nextZoom(zoom, -1) === null}
          onPress={() => onZoom(-1)}
        />
        {!narrow && (
          <Copy variant="tag" testID="zoom-level" maxFontSizeMultiplier={1.2} className="min-w-9 text-center">
            {zoom < MIN_ZOOM ? t('editor.fit') : t('editor.zoom', { percent: Math.round(zoom * 100) })}
          </Copy>
        )}
        <IconButton
          icon="zoom-in"
          label={t('editor.zoomIn')}
          disabled={nextZoom(zoom, 1) === null}
          onPress={() => onZoom(1)}
        />
        <IconButton icon="maximize" label={t('editor.fit')} onPress={onFit} />
      </View>
    </View>
  );
}
