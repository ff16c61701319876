import { accountRoutes } from '@movematch/domain';
import { useQuery } from '@tanstack/react-query';
import { keys, request } from '@/api';
import { updateUser } from './session';

/** Keeps the signed-in user in step with the server, whenever the account topic is refreshed. */
export function useFreshUser(): void {
  useQuery({
    queryKey: keys.single(accountRoutes.me),
    // The session holds the user, so the cache keeps no second copy.
    queryFn: async () => {
      updateUser(await request(accountRoutes.me));
      return null;
    },
  });
}
