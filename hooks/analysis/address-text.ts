import { enUS } from 'date-fns/locale/en-US';
import { t } from 'i18next';

import type { Address } from '@/domain/layout';

function positionText(position: NonNullable<Address['position']>): string {
  if ('row' in position) return t('layout.address.peg', position);
  // i18next's ordinals need Intl.PluralRules, which Hermes lacks.
  return t('layout.address.fromLeft', { nth: enUS.localize.ordinalNumber(position.fromLeft) });
}

/** The one way to say a place: "Segment 2, shelf 3, 4th from left". */
export function addressText({ segment, fixture, position }: Address): string {
  return [
    t('layout.address.segment', { number: segment }),
    fixture && t(`layout.address.fixtures.${fixture.kind}`, { number: fixture.number }),
    position && positionText(position),
  ]
    .filter(Boolean)
    .join(', ');
}
