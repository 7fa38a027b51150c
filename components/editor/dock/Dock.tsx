import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { StepBar } from '@/components/visits/StepBar';
import { WalkBar } from '@/components/visits/WalkBar';
import { selectedPlace, useEditor, useSelectedPlace } from '@/hooks/editor/use-editor';

import { FacingsBar } from './FacingsBar';
import { FixtureBar } from './FixtureBar';
import { PlanSummary } from './PlanSummary';
import { PositionControls } from './PositionControls';
import { SegmentBar } from './SegmentBar';

/** As tall as the facings bar. Whatever is selected takes the same room, so a tap never shifts the drawing. */
const BAR = { minHeight: 152 };

function StructureBar(): ReactElement {
  const place = useSelectedPlace();
  const number = useEditor(
    ({ plan }) => (plan?.segments.findIndex(({ segment }) => segment.id === place?.segment.segment.id) ?? 0) + 1,
  );
  const { segment, fixture } = place ?? {};
  if (fixture) return <FixtureBar layout={fixture} segmentNumber={number} />;
  return segment ? <SegmentBar segment={segment.segment} number={number} /> : <PlanSummary />;
}

function Selected({ expanded }: { expanded: boolean }): ReactElement {
  const isPosition = useEditor((state) => selectedPlace(state)?.position !== undefined);
  const step = useEditor((state) => state.step);
  // The picker needs the room, and its user is building.
  const walkedId = useEditor(({ isVisiting, isPicking, selection }) =>
    isVisiting && !isPicking ? selection?.id : null,
  );
  if (step !== null) return <StepBar step={step} />;
  if (!isPosition) return <StructureBar />;
  return (
    <View className="gap-5">
      {walkedId ? <WalkBar positionId={walkedId} expanded={expanded} /> : <FacingsBar expanded={expanded} />}
      {expanded && <PositionControls />}
    </View>
  );
}

/** The controls of the selection. They stand under or beside the canvas, and so never cover what they change. */
export function Dock({ beside }: { beside: boolean }): ReactElement {
  const bar = (
    <View style={BAR}>
      <Selected expanded={beside} />
    </View>
  );
  if (!beside)
    return (
      <View className="items-center border-t border-line bg-card px-3 py-2">
        <View className="w-full max-w-xl">{bar}</View>
      </View>
    );
  return (
    <View className="flex-1 border-t border-line bg-card">
      <ScrollView contentContainerStyle={{ padding: 16 }}>{bar}</ScrollView>
    </View>
  );
}
