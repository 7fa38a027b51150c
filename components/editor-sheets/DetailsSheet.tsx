import { useState, type ReactElement } from 'react';

import { placeText } from '@/hooks/analysis/places';
import { editorState, selectedPlace } from '@/hooks/editor/use-editor';

import { FixtureDetails } from './details/FixtureDetails';
import { PlanogramDetails } from './details/PlanogramDetails';
import { PositionDetails } from './details/PositionDetails';
import { SegmentDetails } from './details/SegmentDetails';

/** The selection's fields, or with none the planogram's. It stays on that item, so a sync never takes typed text away. */
export function DetailsSheet(): ReactElement | null {
  const [opened] = useState(editorState);
  const { plan } = opened;
  const place = selectedPlace(opened);
  if (!plan) return null;
  if (!place) return <PlanogramDetails planogram={plan.planogram} />;

  const { segment, fixture, position } = place;
  const name = placeText(plan, place);
  if (fixture && position) return <PositionDetails fixture={fixture} item={position} where={name} />;
  if (fixture) return <FixtureDetails fixture={fixture.fixture} name={name} />;
  return <SegmentDetails segment={segment.segment} name={name} />;
}
