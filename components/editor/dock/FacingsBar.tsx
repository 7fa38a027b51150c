import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconButton } from '@/components/ui';
import { openSheet, select } from '@/hooks/editor/use-editor';
import { useFacings } from '@/hooks/editor/use-facings';
import { usePositionActions } from '@/hooks/editor/use-position-actions';
import { useShortcuts } from '@/hooks/editor/use-shortcuts';
import { usePressOnLift } from '@/hooks/ui/use-press-on-lift';

import { FacingsCount, PositionHeading, RoomLeft } from './FacingsReadings';
import { Stepper } from './Stepper';

const TARGET = { minWidth: 48, minHeight: 48 };

const showDetails = (): void => openSheet('details');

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
  const detailsLift = usePressOnLift(showDetails);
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
          {...detailsLift.props}
          role="button"
          onPress={showDetails}
          accessibilityHint={t('editor.details')}
          className="min-h-12 flex-1 justify-center rounded-input px-1 active:bg-fill"
        >
          {heading ?? <PositionHeading />}
        </Pressable>
        <IconButton icon="chevron-right" kind="outline" label={t('editor.next')} style={TARGET} onPress={next} />
      </View>
      <RoomLeft />
      <View className="flex-row items-center gap-2">
        {!expanded && (
          <IconButton icon="rotate-cw" label={t('editor.turn')} style={TARGET} onPress={() => openSheet('turn')} />
        )}
        <Stepper field="facingsWide">
          <FacingsCount />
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
