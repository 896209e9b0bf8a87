import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { formatPaise, formatRupees } from '../../rules/rupees.js';
import en from './en/index.js';
import hi from './hi/index.js';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, hi: { translation: hi } },
  lng: getLocales()[0]?.languageCode === 'hi' ? 'hi' : 'en',
  initAsync: false,
  // React, and our own html tag, escape where the text is used.
  interpolation: { escapeValue: false },
});
i18n.services.formatter.add('rupees', formatRupees);
i18n.services.formatter.add('paise', formatPaise);

/** A reason that is not one of the common codes is shown as it was written. */
export const reasonText = (reason) =>
  Object.hasOwn(en.reasons, reason) ? i18n.t(`reasons.${reason}`) : reason;
i18n.services.formatter.add('reason', reasonText);
