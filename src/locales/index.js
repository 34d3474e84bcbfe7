import { formatKronor } from '@klubbslag/functions/rules/money';
import { getLocales } from 'expo-localization';
import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './en';
import sv from './sv';

i18n.use(initReactI18next).init({
  resources: { sv: { translation: sv }, en: { translation: en } },
  lng: getLocales()[0].languageCode === 'sv' ? 'sv' : 'en',
  initAsync: false,
  // React shows every string as text.
  interpolation: { escapeValue: false },
});
i18n.services.formatter.add('kr', formatKronor);

export default i18n;
