import { accountRoutes, displayName } from '@movematch/domain';
import type { ReactNode } from 'react';
import { request } from '@/api';
import { updateUser, useUser } from '@/auth';
import { useTranslate } from '@/i18n';
import { RowGroup, Screen, SupportRow, Text } from '@/ui';
import { NameForm } from './NameForm';

export function NameScreen(): ReactNode {
  const t = useTranslate();
  const user = useUser();
  return (
    <Screen title={t('account.name.title')} back="/settings">
      {user.verificationStatus === 'verified' ? (
        <>
          <Text>{t('account.name.verified', { name: displayName(user) })}</Text>
          <RowGroup>
            <SupportRow />
          </RowGroup>
        </>
      ) : (
        <>
          <Text colour="second">{t('account.name.note')}</Text>
          <NameForm
            current={user}
            save={(body) => request(accountRoutes.correctName, { body }).then(updateUser)}
            back="/settings"
          />
        </>
      )}
    </Screen>
  );
}
