import type { ReactNode } from 'react';
import { useTranslate } from '@/i18n';
import { Button } from '@/ui';
import { openWorksheet, type Subject } from './subject';

export function WorksheetButton(subject: Subject<number | string>): ReactNode {
  const t = useTranslate();
  return (
    <Button
      kind="secondary"
      icon="calculator-outline"
      label={t('worksheet.title')}
      onPress={() => openWorksheet(subject)}
    />
  );
}
