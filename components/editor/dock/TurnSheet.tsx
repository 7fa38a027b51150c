import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Copy, Notice, Sheet } from '@/components/ui';
import { turnPosition } from '@/domain/editing';
import { facingSize, type PositionLayout } from '@/domain/layout';
import { ORIENTATIONS, toCm, type Orientation } from '@/domain/rows';
import { closeSheet, useSelectedPlace } from '@/hooks/editor/use-editor';
import { useSheetEdit } from '@/hooks/editor/use-sheet-edit';
import { oncePerTap } from '@/hooks/ui/use-tap-shield';

/** The pack's longest side is drawn this long. */
const PICTURE = 48;

interface TurnChoiceProps {
  item: PositionLayout;
  orientation: Orientation;
  onChoose: (orientation: Orientation) => void;
}

function TurnChoice({ item, orientation, onChoose }: TurnChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { width, height, depth } = facingSize(item.product, orientation);
  const scale = PICTURE / Math.max(width, height, depth);
  const chosen = item.position.orientation === orientation;
  return (
    <Pressable
      role="radio"
      aria-checked={chosen}
      onPress={oncePerTap(() => onChoose(orientation))}
      className={`grow basis-2/5 items-center gap-0.5 rounded-input border p-2 active:opacity-70 ${chosen ? 'border-brand bg-brand-tint' : 'border-line bg-card'}`}
    >
      <View className="mb-1 justify-end" style={{ height: PICTURE }}>
        <View
          className={`min-h-1 min-w-1 rounded-sm border ${chosen ? 'border-brand bg-brand-edge' : 'border-ink-faint bg-fill'}`}
          style={{ width: width * scale, height: height * scale }}
        />
      </View>
      <Copy variant="label" ink={chosen ? 'brand' : 'plain'} className="text-center">
        {t(`editor.orientations.${orientation}`)}
      </Copy>
      <Copy variant="caption" ink="neutral" className="text-center">
        {t('editor.size', { width: toCm(width), height: toCm(height) })}
      </Copy>
    </Pressable>
  );
}

/** The six ways that the selected position's packs can stand, each drawn to scale. */
export function TurnSheet(): ReactElement | null {
  const { t } = useTranslation();
  const { refusal, attempt } = useSheetEdit();
  const item = useSelectedPlace()?.position;
  const isGone = !item;
  useEffect(() => {
    if (isGone) closeSheet();
  }, [isGone]);
  if (!item) return null;
  const { id } = item.position;

  const turn = (orientation: Orientation): void => attempt((plan) => turnPosition(plan, id, orientation));

  return (
    <Sheet title={t('editor.turn')} subtitle={item.product.name} onClose={closeSheet}>
      {refusal ? <Notice text={refusal} /> : null}
      <View role="radiogroup" aria-label={t('editor.turn')} className="flex-row flex-wrap gap-2">
        {ORIENTATIONS.map((orientation) => (
          <TurnChoice key={orientation} item={item} orientation={orientation} onChoose={turn} />
        ))}
      </View>
    </Sheet>
  );
}
