import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { formatAmount, formatLength, lengthTerms, type LengthTerms } from '@/domain/units';

import { en } from './en';
import { lengthProblems, lengths } from './en/lengths';

const translation = { ...en, lengths, problems: { ...en.problems, ...lengthProblems } } as const;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
    interpolationFormatTypeMap: { length: number; amount: number };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React and the PDF template escape what they show.
  interpolation: { escapeValue: false, defaultVariables: lengthTerms('cm') },
  // Each component gets a new `t`, and with it new texts, when the workspace's units change.
  react: { bindI18n: 'languageChanged unitsChanged' },
});

// Texts are given centimetres: `{{cm, length}}` reads "12.5 cm", and `{{cm, amount}}` leaves the unit out.
// `{{units}}` is "cm" or "in".
i18next.services.formatter?.add('length', (cm: number, _, { units }: LengthTerms) => formatLength(cm, units));
i18next.services.formatter?.add('amount', (cm: number, _, { units }: LengthTerms) => formatAmount(cm, units));
