import type { TFunction } from 'i18next';
import { createContext, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { i18n } from './instance';

const TranslateContext = createContext<TFunction>(i18n.t);

/** Calls `useTranslation` once for the whole app, because each call runs a dozen hooks and copies the instance. */
export function Translations({ children }: { children: ReactNode }): ReactNode {
  return <TranslateContext value={useTranslation().t}>{children}</TranslateContext>;
}

export function useTranslate(): TFunction {
  return use(TranslateContext);
}
