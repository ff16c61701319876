import { profileRoutes, type Profile, type ProfileInput } from '@movematch/domain';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { refreshTopics, request, storeRead, useRead, type Problem } from '@/api';
import { updateUser, useUser } from '@/auth';
import { useToastedAction } from '@/ui';

export function useProfile(): UseQueryResult<Profile, Problem> {
  return useRead(profileRoutes.read, {}, { enabled: useUser().hasProfile });
}

export async function saveWholeProfile(body: ProfileInput): Promise<Profile> {
  const profile = await request(profileRoutes.save, { body });
  storeRead(profileRoutes.read, {}, profile);
  void refreshTopics('matches', 'team');
  return profile;
}

/** Replaces only the parts that it is given. The rest are read afresh, so an edit made on another device survives. */
export function useSaveProfile(): UseMutationResult<Profile, Problem, Partial<ProfileInput>> {
  return useMutation({
    mutationFn: async (parts) => saveWholeProfile({ ...(await request(profileRoutes.read)), ...parts }),
  });
}

export function useSetPaused(
  onSaved?: () => void,
): ReturnType<typeof useToastedAction<typeof profileRoutes.setPaused>> {
  return useToastedAction(profileRoutes.setPaused, {
    refreshes: ['matches'],
    onSuccess: (user) => {
      updateUser(user);
      onSaved?.();
    },
  });
}
