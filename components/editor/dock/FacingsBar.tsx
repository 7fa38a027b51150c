import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Copy, IconButton } from '@/components/ui';
import { positionWarnings } from '@/domain/analysis';
import { facingsThatFit, fitOf } from '@/domain/layout';
import { toCm } from '@/domain/rows';
import { fitText, warningText } from '@/hooks/editor/edit-texts';
import { openSheet, select, useEditor, useSelectedPlace } from '@/hooks/editor/use-editor';
import { selectedCount, useFacings } from '@/hooks/editor/use-facings';
import { usePositionActions } from '@/hooks/editor/use-position-actions';
import { useShortcuts } from '@/hooks/editor/use-shortcuts';

import { Announcement } from './Announcement';
import { FitMeter } from './FitMeter';
import { Stepper } from './Stepper';

const TARGET = { minWidth: 48, minHeight: 48 };

// The parts that a tap changes each read the selection themselves, so that the buttons around them are left alone.

function Heading(): ReactElement | null {
  const { t } = useTranslation();
  const item = useSelectedPlace()?.position;
  if (!item) return null;
  const { facingsHigh: high, facingsDeep: deep } = item.position;
  const warnings = positionWarnings(item).map(warningText);
  const more = warnings.length > 0 ? warnings : [t('editor.positionStack', { high, deep })];
  return (
    <>
      <Copy variant="strong" numberOfLines={1} className="text-center">
        {item.product.name}
      </Copy>
      <Copy variant="note" ink={warnings.length > 0 ? 'caution' : 'neutral'} numberOfLines={1} className="text-center">
        {[t('editor.positionWidth', { cm: toCm(item.width) }), ...more].join(' · ')}
      </Copy>
    </>
  );
}

function Room(): ReactElement | null {
  const { t } = useTranslation();
  const { segment, fixture, position: item } = useSelectedPlace() ?? {};
  if (!segment || !fixture || !item) return null;
  const fit = fitOf(fixture, item);
  return (
    <>
      <FitMeter
        fit={fit}
        own={item.width}
        note={t('editor.moreFit', { count: facingsThatFit(fixture, item, segment) })}
      />
      <Announcement text={t('editor.facingsChanged', { count: item.position.facingsWide, fit: fitText(fit) })} />
    </>
  );
}

function Count(): ReactElement {
  const { t } = useTranslation();
  const count = useEditor((state) => selectedCount(state, 'facingsWide'));
  return (
    <Pressable
      role="button"
      aria-label={t('editor.typeCount', { name: t('editor.facings.facingsWide.name'), n: count })}
      onPress={() => openSheet('count')}
      className="h-14 w-16 items-center justify-center rounded-input border border-line-firm active:bg-fill"
    >
      <Copy variant="display" testID="facings-count" maxFontSizeMultiplier={1.3}>
        {count}
      </Copy>
    </Pressable>
  );
}

interface FacingsBarProps {
  /** Whether the rest of the position's controls stand below, and not in a sheet. */
  expanded: boolean;
  /** Stands between the arrows, in place of the product's name and size. */
  heading?: ReactNode;
}

/** All that changing the selected position's facings takes, under one thumb. */
export function FacingsBar({ expanded, heading }: FacingsBarProps): ReactElement {
  const { t } = useTranslation();
  const { step } = useFacings('facingsWide');
  const { previous, next, remove } = usePositionActions();
  useShortcuts({
    '+': () => step(1),
    '=': () => step(1),
    '-': () => step(-1),
    ArrowLeft: previous,
    ArrowRight: next,
    Delete: remove,
    Escape: () => select(null),
  });

  return (
    <View className="gap-2">
      <View className="flex-row items-center">
        <IconButton icon="chevron-left" kind="outline" label={t('editor.previous')} style={TARGET} onPress={previous} />
        <Pressable
          role="button"
          onPress={() => openSheet('details')}
          accessibilityHint={t('editor.details')}
          className="min-h-12 flex-1 justify-center rounded-input px-1 active:bg-fill"
        >
          {heading ?? <Heading />}
        </Pressable>
        <IconButton icon="chevron-right" kind="outline" label={t('editor.next')} style={TARGET} onPress={next} />
      </View>
      <Room />
      <View className="flex-row items-center gap-2">
        {!expanded && (
          <IconButton icon="rotate-cw" label={t('editor.turn')} style={TARGET} onPress={() => openSheet('turn')} />
        )}
        <Stepper field="facingsWide">
          <Count />
        </Stepper>
        {!expanded && (
          <IconButton
            icon="sliders"
            label={t('editor.positionMore')}
            style={TARGET}
            onPress={() => openSheet('position')}
          />
        )}
      </View>
    </View>
  );
}
