import { CONSENT, type Profile, type ProfileChange, type ProfileInput, profileSchema } from '@ruya/core';
import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSetAtom } from 'jotai';
import { api, failureOf, profileAtom, setProfile } from '@/api';

/** Keeps `profileAtom` in step with the server. */
export function useProfileSync(): UseQueryResult<null> {
  const showProfile = useSetAtom(profileAtom);
  return useQuery({
    queryKey: ['profile'],
    queryFn: async () => {
      try {
        setProfile(await api.get('/me', profileSchema));
      } catch (error) {
        if (failureOf(error).code !== 'profile_missing') throw error;
        showProfile('missing');
      }
      return null;
    },
  });
}

async function putProfile(whole: ProfileChange): Promise<Profile> {
  const saved = await api.put('/me', profileSchema, whole);
  setProfile(saved);
  return saved;
}

export const createProfile = (input: ProfileInput): Promise<Profile> =>
  putProfile({ ...input, consentVersion: CONSENT.version });

/**
 * The server takes a whole profile, and this device's copy may be older than what she saved on another. So the rest
 * is read afresh, and her consent is sent only when it is what she changes.
 */
export async function changeProfile(changes: Partial<ProfileChange>): Promise<Profile> {
  const latest = await api.get('/me', profileSchema);
  return putProfile({ ...latest, dataConsent: undefined, consentVersion: undefined, ...changes });
}

export function useSaveConsent(): UseMutationResult<Profile, Error, boolean> {
  return useMutation({
    mutationFn: (dataConsent) => changeProfile({ dataConsent, consentVersion: CONSENT.version }),
  });
}
