import { z } from 'zod';

import { publicationFields, type Publication } from '@/domain/publishing';

const { dueOn, storeIds } = publicationFields.shape;

/** Only a form asks for a day to come: a queued action may reach the server after its date. */
function dayToCome(today: string): typeof dueOn {
  return dueOn.refine((day) => day >= today);
}

export function publicationForm(today: string): z.ZodType<Publication> {
  return publicationFields.extend({
    dueOn: dayToCome(today),
    storeIds: storeIds.min(1),
  });
}

export function dueDateForm(today: string): z.ZodType<Pick<Publication, 'dueOn'>> {
  return z.object({ dueOn: dayToCome(today) });
}
