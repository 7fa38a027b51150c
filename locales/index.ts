import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { formatAmount, formatLength } from '@/domain/units';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React and the PDF template escape what they show.
  interpolation: { escapeValue: false },
});

// Texts are given centimetres: `{{cm, length}}` reads "12.5 cm", and `{{cm, amount}}` leaves the unit out.
i18next.services.formatter?.add('length', (cm: number) => formatLength(cm, 'cm'));
i18next.services.formatter?.add('amount', (cm: number) => formatAmount(cm, 'cm'));
