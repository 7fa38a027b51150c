// What a tap on − or + changes in the bar. Each changing text is a component of its own that reads the selection,
// so that a tap renders those few strings and leaves the views around them alone. The dock is mounted anew when the
// units change, so they need no hook for their texts.
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Copy } from '@/components/ui';
import { positionWarnings } from '@/domain/analysis';
import { facingsThatFit, fitOf } from '@/domain/layout';
import { toCm } from '@/domain/rows';
import { fitText, warningText } from '@/hooks/editor/edit-texts';
import { openSheet, useEditor, useSelectedPlace } from '@/hooks/editor/use-editor';
import { selectedCount, selectedFit, selectedItem } from '@/hooks/editor/use-facings';

import { Announcement } from './Announcement';
import { FitBar } from './FitBar';
import { FitLines } from './FitMeter';

function SizeText(): string | null {
  const item = useEditor(selectedItem);
  const warnings = item ? positionWarnings(item).map(warningText) : [];
  const high = item?.position.facingsHigh ?? 0;
  const deep = item?.position.facingsDeep ?? 0;
  const stack = t('editor.positionStack', { high, deep });
  if (!item) return null;
  return [t('editor.positionWidth', { cm: toCm(item.width) }), ...(warnings.length > 0 ? warnings : [stack])].join(
    ' · ',
  );
}

export function PositionHeading(): ReactElement {
  const name = useEditor((state) => selectedItem(state)?.product.name);
  const hasWarnings = useEditor((state) => {
    const item = selectedItem(state);
    return item !== undefined && positionWarnings(item).length > 0;
  });
  return (
    <>
      <Copy variant="strong" numberOfLines={1} className="text-center">
        {name}
      </Copy>
      <Copy variant="note" ink={hasWarnings ? 'caution' : 'neutral'} numberOfLines={1} className="text-center">
        <SizeText />
      </Copy>
    </>
  );
}

function MoreFitText(): string {
  const { segment, fixture, position } = useSelectedPlace() ?? {};
  const count = segment && fixture && position ? facingsThatFit(fixture, position, segment) : 0;
  return t('editor.moreFit', { count });
}

function FitText(): string | null {
  const fit = useEditor(useShallow(selectedFit));
  return fit && fitText(fit);
}

function SelectedFitBar(): ReactElement | null {
  const { fixture, position: item } = useSelectedPlace() ?? {};
  if (!fixture || !item) return null;
  const fit = fitOf(fixture, item);
  return (
    <>
      <FitBar fit={fit} own={item.width} />
      <Announcement text={t('editor.facingsChanged', { count: item.position.facingsWide, fit: fitText(fit) })} />
    </>
  );
}

export function RoomLeft(): ReactElement {
  const isOver = useEditor((state) => (selectedFit(state)?.overflow ?? 0) > 0);
  return <FitLines bar={<SelectedFitBar />} note={<MoreFitText />} verdict={<FitText />} isOver={isOver} />;
}

function CountText(): number {
  return useEditor((state) => selectedCount(state, 'facingsWide'));
}

export function FacingsCount(): ReactElement {
  const count = useEditor((state) => selectedCount(state, 'facingsWide'));
  const name = t('editor.facings.facingsWide.name');
  return (
    <Pressable
      role="button"
      aria-label={t('editor.typeCount', { name, n: count })}
      onPress={() => openSheet('count')}
      className="h-14 w-16 items-center justify-center rounded-input border border-line-firm active:bg-fill"
    >
      <Copy variant="display" testID="facings-count" maxFontSizeMultiplier={1.3}>
        <CountText />
      </Copy>
    </Pressable>
  );
}
