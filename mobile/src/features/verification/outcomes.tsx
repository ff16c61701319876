import { formatDate, MAX_REJECTIONS, type MyVerification } from '@movematch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ConfirmEmailPrompt } from '@/features/account';
import { useTranslate } from '@/i18n';
import { formatInstant } from '@/lib';
import { Button, Callout, Card, CentredMessage, Detail, RowGroup, Screen, SupportRow, useAnnouncement } from '@/ui';
import { VerificationTag } from './VerificationTag';

export function goToMatches(): void {
  router.dismissTo('/matches');
}

export function StatusPage({ children }: { children: ReactNode }): ReactNode {
  const t = useTranslate();
  return (
    <Screen
      title={t('verification.title')}
      footer={<Button label={t('verification.toMatches')} onPress={goToMatches} />}
    >
      {children}
    </Screen>
  );
}

export function Pending({ mine }: { mine: MyVerification | undefined }): ReactNode {
  const t = useTranslate();
  useAnnouncement(t('verification.pending.title'));
  return (
    <StatusPage>
      <CentredMessage
        icon="hourglass-outline"
        title={t('verification.pending.title')}
        message={t('verification.pending.message')}
      />
      <Card>
        <VerificationTag status="pending" />
        {mine?.legalName && <Detail label={t('verification.legalName')} value={mine.legalName} />}
        {mine?.dob && <Detail label={t('verification.dob')} value={formatDate(mine.dob)} />}
        {mine?.submittedAt && <Detail label={t('verification.pending.sent')} value={formatInstant(mine.submittedAt)} />}
      </Card>
      <ConfirmEmailPrompt />
    </StatusPage>
  );
}

export function Verified(): ReactNode {
  const t = useTranslate();
  useAnnouncement(t('verification.verified.title'));
  return (
    <StatusPage>
      <CentredMessage
        icon="shield-checkmark"
        title={t('verification.verified.title')}
        message={t('verification.verified.message')}
      />
    </StatusPage>
  );
}

export function RejectionReason({ rejection }: { rejection: MyVerification }): ReactNode {
  const t = useTranslate();
  return <Callout isAlert tone="danger" title={t('verification.status.rejected')} message={rejection.reason ?? ''} />;
}

export function LockedOut({ rejection }: { rejection: MyVerification }): ReactNode {
  const t = useTranslate();
  return (
    <StatusPage>
      <RejectionReason rejection={rejection} />
      <CentredMessage
        icon="lock-closed-outline"
        title={t('verification.locked.title')}
        message={t('verification.locked.message', { count: MAX_REJECTIONS })}
      />
      <RowGroup>
        <SupportRow />
      </RowGroup>
    </StatusPage>
  );
}
