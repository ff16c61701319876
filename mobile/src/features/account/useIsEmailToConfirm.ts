import { accountRoutes } from '@movematch/domain';
import { useRead } from '@/api';
import { useUser } from '@/auth';

/** Never true on a server that cannot send the code. */
export function useIsEmailToConfirm(): boolean {
  const { emailConfirmed } = useUser();
  const service = useRead(accountRoutes.service, {}, { enabled: !emailConfirmed });
  return !emailConfirmed && service.data?.canSendMail === true;
}
