import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Legend } from '@/components/highlights/Legend';
import { VisitOverlay } from '@/components/visits/VisitOverlay';
import { VisitStrip } from '@/components/visits/VisitStrip';
import { widths } from '@/constants/theme';
import { useClipboard } from '@/hooks/editor/use-clipboard';
import { useEditor } from '@/hooks/editor/use-editor';
import { useShortcuts } from '@/hooks/editor/use-shortcuts';
import { useUnits } from '@/hooks/settings/use-units';
import { useIsShort } from '@/hooks/ui/use-is-short';

import { Canvas } from './Canvas';
import { Dock } from './dock/Dock';
import { EditorSheets } from './EditorSheets';
import { ProductPicker } from './picker/ProductPicker';
import { Toolbar } from './Toolbar';

const COLUMN = 340;
const WIDE_FROM = 600;

type PickerPlace = 'inColumn' | 'besideDrawing' | 'overDrawing';

function pickerPlace(isWide: boolean, isShort: boolean, width: number): PickerPlace {
  if (isWide && !isShort) return 'inColumn';
  const room = isWide ? width - COLUMN : width;
  return room >= widths.tablet ? 'besideDrawing' : 'overDrawing';
}

/** The drawing with its controls, which stand under it or in a column beside it. */
export function Workbench(): ReactElement {
  const { width, height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const isWide = width > height && width >= WIDE_FROM;
  const isShort = useIsShort();
  // Under another screen the picker would take that screen's Back.
  const isFocused = useIsFocused();
  const picker = useEditor((state) => state.isPicking) && isFocused ? pickerPlace(isWide, isShort, width) : null;
  const isCovered = picker === 'overDrawing';
  const isMarking = useEditor(
    ({ isVisiting, step, selection }) => isVisiting && (step !== null || selection?.kind === 'position'),
  );
  const hasToolbar = !isShort || !(isMarking || (isCovered && !isWide));
  // Texts that are made outside components are memoised, so what shows them is drawn anew in other units.
  const units = useUnits();
  const { copy, paste } = useClipboard();
  useShortcuts({ 'Mod+c': copy, 'Mod+v': paste });
  return (
    <View className={`flex-1 bg-card ${isWide ? 'flex-row' : ''}`} style={{ paddingBottom: bottom }}>
      <View className="flex-1 flex-row">
        <View
          className="flex-1"
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        >
          <VisitStrip />
          <Legend />
          <Canvas key={units} overlay={VisitOverlay} />
        </View>
        {picker === 'besideDrawing' && <ProductPicker docked className="w-[340px] border-l" />}
        {isCovered && <ProductPicker docked={false} className="absolute inset-0" />}
      </View>
      <View className={isWide ? 'w-[340px] border-l border-line' : ''}>
        {picker === 'inColumn' && <ProductPicker docked className="flex-1" />}
        <Dock key={units} beside={isWide && picker !== 'inColumn'} />
        {hasToolbar && <Toolbar />}
      </View>
      <EditorSheets />
    </View>
  );
}
