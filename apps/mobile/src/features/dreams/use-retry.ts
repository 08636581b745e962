import { type Dream, dreamSchema } from '@ruya/core';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { api } from '@/api';
import { showDream } from './queries';

/** Asks for the dream's reading again, or for the lexicon's instead of the model's. */
export function useRetry({ id }: Dream): UseMutationResult<Dream, Error, { writer?: 'lexicon' }> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.post(`/dreams/${id}/retry`, dreamSchema, body),
    onSuccess: (retried) => showDream(client, retried),
  });
}
