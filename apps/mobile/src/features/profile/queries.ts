import { type Profile, type ProfileInput, profileSchema } from '@ruya/core';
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

/** Send the whole profile: `save.mutate({ ...profile, notifyDaily })`. */
export function useSaveProfile(): UseMutationResult<Profile, Error, ProfileInput> {
  return useMutation({ mutationFn: (input) => api.put('/me', profileSchema, input), onSuccess: setProfile });
}
