// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { APP_NAME } from '@movematch/domain';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as translation from './en-AU';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

/** For code outside React. Components call `useTranslate`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en-AU',
  resources: { 'en-AU': { translation: { ...translation } } },
  initAsync: false,
  // React Native draws text as text, so escaping would only mangle names like O'Brien.
  interpolation: { escapeValue: false, defaultVariables: { app: APP_NAME } },
});

// For a value that ends a sentence and may have a stop of its own, as "Pty Ltd." does.
i18n.services.formatter?.add('fullStop', (text: string) => (text.endsWith('.') ? text : `${text}.`));
