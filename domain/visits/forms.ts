import { z } from 'zod';

import { visits } from '@/domain/rows/tables/visits';
import { requiredText } from '@/domain/rows/values';

export const noteForm = z.object({ text: requiredText(2000) });

export const finishForm = visits.fields.pick({ note: true });
