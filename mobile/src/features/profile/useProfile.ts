import { profileRoutes, type Profile, type ProfileInput } from '@movematch/domain';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { refreshTopics, request, resendingIfLost, storeRead, useRead, type Problem } from '@/api';
import { updateUser, useUser } from '@/auth';
import { useToastedAction } from '@/ui';

export function useProfile(): UseQueryResult<Profile, Problem> {
  return useRead(profileRoutes.read, {}, { enabled: useUser().hasProfile });
}

export async function saveWholeProfile(body: ProfileInput): Promise<Profile> {
  const save = (): Promise<Profile> => request(profileRoutes.save, { body });
  const profile = await resendingIfLost(save);
  storeRead(profileRoutes.read, {}, profile);
  void refreshTopics('matches', 'team');
  return profile;
}

/** Makes an edit to the profile as it is now, not as it was last seen, so that another device's edits survive. */
export function useSaveProfile(): UseMutationResult<Profile, Problem, (newest: Profile) => ProfileInput> {
  return useMutation({
    mutationFn: async (edit) => saveWholeProfile(edit(await request(profileRoutes.read))),
    // The save may have arrived although its reply did not.
    onError: () => void refreshTopics('profile'),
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
