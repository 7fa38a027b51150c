import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui';
import type { FacingsField } from '@/domain/editing';
import { MAX_FACINGS } from '@/domain/rows';
import { useEditor } from '@/hooks/editor/use-editor';
import { selectedCount, useFacings, type FacingsControls } from '@/hooks/editor/use-facings';
import { usePressOnLift } from '@/hooks/ui/use-press-on-lift';

const HOLD_MS = 450;

interface StepButtonProps {
  by: 1 | -1;
  label: string;
  disabled: boolean;
  prominent: boolean;
  controls: FacingsControls;
}

function StepButton({ by, label, disabled, prominent, controls }: StepButtonProps): ReactElement {
  const solid = prominent && by === 1;
  const surface = solid ? 'bg-brand active:bg-brand-pressed' : 'bg-brand-tint active:bg-brand-edge';
  const step = (): void => controls.step(by);
  const lift = usePressOnLift(() => disabled || step());

  function hold(): void {
    lift.cancel();
    controls.hold(by);
  }

  return (
    <Pressable
      {...lift.props}
      role="button"
      aria-label={label}
      disabled={disabled}
      delayLongPress={HOLD_MS}
      onPress={step}
      onLongPress={hold}
      onPressOut={controls.release}
      className={`items-center justify-center rounded-input web:select-none ${prominent ? 'h-14 min-w-12 flex-1 web:touch-none' : 'h-12 w-14'} ${surface} ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={by === 1 ? 'plus' : 'minus'} size={prominent ? 26 : 20} ink={solid ? 'inverse' : 'brand'} />
    </Pressable>
  );
}

interface StepperProps {
  field: FacingsField;
  /** The count, shown between the buttons. */
  children: ReactNode;
}

/** − and + for one count of the selected position. Holding either repeats it. */
export function Stepper({ field, children }: StepperProps): ReactElement {
  const { t } = useTranslation();
  const controls = useFacings(field);
  const isAtLeast = useEditor((state) => selectedCount(state, field) <= 1);
  const isAtMost = useEditor((state) => selectedCount(state, field) >= MAX_FACINGS[field]);
  const prominent = field === 'facingsWide';
  return (
    <>
      <StepButton
        by={-1}
        label={t(`editor.facings.${field}.fewer`)}
        disabled={isAtLeast}
        prominent={prominent}
        controls={controls}
      />
      {children}
      <StepButton
        by={1}
        label={t(`editor.facings.${field}.more`)}
        disabled={isAtMost}
        prominent={prominent}
        controls={controls}
      />
    </>
  );
}
