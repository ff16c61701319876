import type { Match } from '@movematch/domain';
import type { ReactNode } from 'react';
import { useTranslate } from '@/i18n';
import { Pill } from '@/ui';
import { saveHome, unsaveHome } from './actions';

export function SavePill({ match: { id, saved }, isQuiet }: { match: Match; isQuiet?: boolean }): ReactNode {
  const t = useTranslate();
  return (
    <Pill
      icon={saved ? 'bookmark' : 'bookmark-outline'}
      label={t(saved ? 'matches.saved.isSaved' : 'common.save')}
      selected={Boolean(saved)}
      onPress={() => void (saved ? unsaveHome(id, saved.note) : saveHome(id, isQuiet))}
    />
  );
}
