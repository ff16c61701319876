import type { ReactNode } from 'react';
import { useTranslate } from '@/i18n';
import { Row, RowGroup } from '@/ui';
import { openNote } from './actions';

export function PrivateNote({ id, note }: { id: string; note: string }): ReactNode {
  const t = useTranslate();
  return (
    <RowGroup>
      <Row
        icon="create-outline"
        label={t(note ? 'matches.saved.myNote' : 'matches.saved.addPrivateNote')}
        detail={note}
        onPress={() => openNote(id)}
      />
    </RowGroup>
  );
}
