import { CONSENT, type Profile, type ProfileInput, profileSchema } from '@ruya/core';
import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAtomValue, useSetAtom } from 'jotai';
import { api, failureOf, profileAtom, setProfile, useProfile } from '@/api';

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

/**
 * Send the whole profile: `save.mutate({ ...profile, notifyDaily })`. Her consent goes only with the first one:
 * this device's copy may be older than a withdrawal on another.
 */
export function useSaveProfile(): UseMutationResult<Profile, Error, ProfileInput> {
  const isFirst = useAtomValue(profileAtom) === 'missing';
  const consent = isFirst ? { consentVersion: CONSENT.version } : { dataConsent: undefined };
  return useMutation({
    mutationFn: (input) => api.put('/me', profileSchema, { ...input, ...consent }),
    onSuccess: setProfile,
  });
}

export function useSaveConsent(): UseMutationResult<Profile, Error, boolean> {
  const profile = useProfile();
  return useMutation({
    mutationFn: (dataConsent) =>
      api.put('/me', profileSchema, { ...profile, dataConsent, consentVersion: CONSENT.version }),
    onSuccess: setProfile,
  });
}
