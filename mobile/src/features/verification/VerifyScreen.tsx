import { verificationRoutes } from '@movematch/domain';
import type { ReactNode } from 'react';
import { useRead } from '@/api';
import { useUser } from '@/auth';
import { NotLoaded } from '@/ui';
import { IdentityForm } from './IdentityForm';
import { LockedOut, Pending, StatusPage, Verified } from './outcomes';

/** The account already knows the status, so only a rejection has to wait for its reason. */
export function VerifyScreen(): ReactNode {
  const { verificationStatus } = useUser();
  const query = useRead(verificationRoutes.mine);
  const mine = query.data;
  const status = mine?.status ?? verificationStatus;

  if (status === 'none') return <IdentityForm />;
  if (status === 'verified') return <Verified />;
  if (status === 'pending') return <Pending mine={mine} />;
  if (!mine) {
    return (
      <StatusPage>
        <NotLoaded query={query} />
      </StatusPage>
    );
  }
  return mine.locked ? <LockedOut rejection={mine} /> : <IdentityForm key={mine.id} rejection={mine} />;
}
