import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CameraAccessNotice } from '@/components/attachments/CameraAccessNotice';
import { Copy, Notice, Tile, type TileProps } from '@/components/ui';
import type { Mark, SubjectKey } from '@/domain/visits';
import { useAttach } from '@/hooks/attachments/use-attach';
import type { Parent } from '@/hooks/attachments/use-attachments';
import { openSheet, useEditor } from '@/hooks/editor/use-editor';
import { useIsShort } from '@/hooks/ui/use-is-short';
import { useMarks } from '@/hooks/visits/use-marks';
import { useVisit } from '@/hooks/visits/use-visit';

import { FINDING_ICONS } from './icons';

const LOOKS = {
  plain: { surface: 'bg-fill active:bg-line', ink: 'plain' },
  main: { surface: 'bg-good active:opacity-80', ink: 'inverse' },
  chosen: { surface: 'border-2 border-caution bg-caution-tint active:opacity-80', ink: 'caution' },
} as const;

interface MarkTileProps extends Omit<TileProps, 'className'> {
  look?: keyof typeof LOOKS;
  /** How many have been added, in its corner. */
  count?: number;
}

function MarkTile({ look = 'plain', count = 0, ...tile }: MarkTileProps): ReactElement {
  const { surface, ink } = LOOKS[look];
  const height = useIsShort() ? 'min-h-12' : 'min-h-14';
  return (
    <Tile
      {...tile}
      ink={ink}
      className={`min-w-11 shrink ${height} ${look === 'main' ? 'grow-[3]' : 'grow'} ${surface}`}
    >
      {count > 0 && (
        <Copy variant="tag" ink="brand" maxFontSizeMultiplier={1.15} className="absolute right-1.5 top-1">
          {count}
        </Copy>
      )}
    </Tile>
  );
}

interface MarkButtonsProps {
  subjectKey: SubjectKey;
  /** What a photo is attached to. Without one that is still there, the planogram. */
  positionId?: string;
  /** Only a product that belongs there can be out of stock or missing. */
  isStock: boolean;
}

/** All that can be said of a position or a step, each in one tap. */
export function MarkButtons({ subjectKey, positionId = '', isStock }: MarkButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { mark, begin } = useMarks();
  const held = useVisit(({ marks }) => marks.get(subjectKey));
  const parentId = useEditor(({ plan, planogramId }) =>
    plan?.rows.positions.has(positionId) ? positionId : planogramId,
  );
  const parent: Parent = { parentType: parentId === positionId ? 'position' : 'planogram', parentId: parentId ?? '' };
  const { attachFrom, savingFrom, cameraDenied, problems } = useAttach(parent);
  const photoCount = useVisit(
    ({ findings }) =>
      findings.filter((one) => one.kind === 'photo' && one.positionId === (parentId === positionId ? positionId : null))
        .length,
  );

  function takePhoto(): void {
    begin();
    attachFrom('photo');
  }

  const fault = (kind: Mark): ReactElement => (
    <MarkTile
      icon={FINDING_ICONS[kind]}
      label={t(`visits.kinds.${kind}`)}
      look={held === kind ? 'chosen' : 'plain'}
      disabled={!isStock}
      onPress={() => mark(kind)}
    />
  );
  return (
    <>
      {cameraDenied && <CameraAccessNotice />}
      {problems.length > 0 && <Notice text={problems.join('\n\n')} />}
      <View className="flex-row gap-1.5">
        {fault('outOfStock')}
        {fault('missing')}
        <MarkTile icon={FINDING_ICONS.note} label={t('visits.kinds.note')} onPress={() => openSheet('visitNote')} />
        <MarkTile
          icon={FINDING_ICONS.photo}
          label={t('visits.kinds.photo')}
          count={photoCount}
          disabled={!!savingFrom}
          onPress={takePhoto}
        />
        <MarkTile icon={FINDING_ICONS.done} label={t('visits.kinds.done')} look="main" onPress={() => mark('done')} />
      </View>
    </>
  );
}
