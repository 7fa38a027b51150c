import { addDays, parseISO } from 'date-fns';
import type { ReactElement } from 'react';

import { ChoiceField } from '@/components/ui';
import { dayOf } from '@/domain/publishing';

import type { DayInputProps } from './day-input.types';
import { dayText } from './words';

const DAYS_AHEAD = 366;

export function DayInput({ earliest, ...field }: DayInputProps): ReactElement {
  const days = Array.from({ length: DAYS_AHEAD }, (_, ahead) => dayOf(addDays(parseISO(earliest), ahead)));
  return <ChoiceField {...field} choices={days.map((value) => ({ value, label: dayText(value) }))} />;
}
