export { i18n } from './instance';
export { Translations, useTranslate } from './Translations';
