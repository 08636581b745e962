import type { Profile } from '@ruya/core';
import { useQuery } from '@tanstack/react-query';
import * as z from 'zod';
import { api, noReply, useProfile } from '@/api';
import { type Kept, keptFor } from '@/device/kept';
import { push } from '@/device/push';
import { changeProfile } from '@/features/profile/queries';

export type PushState = 'off' | 'registered' | 'refused' | 'unavailable' | 'unregistered';

/** Android's answer is the same before the question and after a no, so the no is remembered here. */
const keptRefusal = ({ id }: Profile): Kept<boolean> => keptFor(id, 'push-refused', z.boolean());

/** Brings the phone's permission and the server's token in line with her wish. */
async function synchronise(profile: Profile): Promise<PushState> {
  const refusal = keptRefusal(profile);
  if (!profile.notifyDaily) return refusal.read() && !(await push.isPermitted()) ? 'refused' : 'off';

  const permitted = await push.askPermission();
  refusal.write(!permitted);
  if (!permitted) {
    await changeProfile({ notifyDaily: false });
    return 'refused';
  }
  await api.put('/me/push-token', noReply, { token: await push.token() });
  return 'registered';
}

/** Looked at again when her wish changes, and when the app or the connection comes back. */
export function usePushState(): PushState | undefined {
  const profile = useProfile();
  const available = push.isAvailable();
  const { data, isError } = useQuery({
    queryKey: ['push', profile.notifyDaily],
    queryFn: () => synchronise(profile),
    enabled: available,
    staleTime: 0,
    gcTime: 0,
  });
  if (!available) return 'unavailable';
  return data ?? (isError ? 'unregistered' : undefined);
}
