import type { ViewProps } from 'react-native';

export interface PressOnLift {
  props: ViewProps;
  /** Makes nothing of the touch that is under way. */
  cancel: () => void;
}

const LEFT_TO_THE_PHONE: PressOnLift = { props: {}, cancel: () => undefined };

/** A phone's own press already comes as the finger lifts. */
export function usePressOnLift(_press: () => void): PressOnLift {
  return LEFT_TO_THE_PHONE;
}
