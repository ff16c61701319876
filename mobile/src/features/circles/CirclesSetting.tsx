import { circleRoutes } from '@movematch/domain';
import type { ReactNode } from 'react';
import { storeRead, useRead } from '@/api';
import { useTranslate } from '@/i18n';
import { ask, RowGroup, SwitchRow, useToastedAction } from '@/ui';

export function CirclesSetting(): ReactNode {
  const t = useTranslate();
  const mine = useRead(circleRoutes.formedCircles).data;
  const choose = useToastedAction(circleRoutes.chooseCircles, {
    scope: { id: 'circles' },
    onSuccess: (choice) => storeRead(circleRoutes.formedCircles, {}, { items: [], nextCursor: null, ...choice }),
  });
  if (!mine) return null;
  const change = async (joinsCircles: boolean): Promise<void> => {
    const { title, message, confirm: confirmLabel } = t('circles.setting.leaveAll', { returnObjects: true });
    if (joinsCircles || (await ask({ title, message, confirmLabel }))) choose.mutate({ body: { joinsCircles } });
  };
  return (
    <RowGroup note={t('circles.setting.note')}>
      <SwitchRow label={t('circles.setting.label')} value={mine.joinsCircles} onChange={(isOn) => void change(isOn)} />
    </RowGroup>
  );
}
