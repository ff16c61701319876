import { saleRoutes, worksheetRoutes } from '@movematch/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useRead } from '@/api';
import { useProfile } from '@/features/profile';
import { useTranslate } from '@/i18n';
import { NotLoaded, Screen } from '@/ui';
import { startingFigures } from './prices';
import { subjectFrom } from './subject';
import { WorksheetForm } from './WorksheetForm';

export function WorksheetScreen(): ReactNode {
  const t = useTranslate();
  const subject = subjectFrom(useLocalSearchParams());
  const saved = useRead(worksheetRoutes.read);
  const move = useRead(saleRoutes.move);
  const profile = useProfile();
  if (!saved.data || move.isLoading || profile.isLoading)
    return (
      <Screen title={t('worksheet.title')}>
        <NotLoaded query={saved} />
      </Screen>
    );

  const estimateAud = profile.data?.ownedProperty.estValueAud;
  const start = startingFigures(subject, { saved: saved.data, move: move.data, estimateAud });
  const states = start.home ? [start.home.state] : (profile.data?.wantedAreas ?? []).map((area) => area.state);
  const draftKey = ['worksheet', start.home?.id, subject.buyForAud, subject.sellForAud].join('.');
  return <WorksheetForm key={draftKey} draftKey={draftKey} start={start} states={[...new Set(states)]} />;
}
