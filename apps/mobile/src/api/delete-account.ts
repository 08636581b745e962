import { wipeAccount } from '@/device/kept';
import { renew } from './client';
import { ApiFailure, failureOf } from './failure';
import { noReply, send } from './send';
import { currentSession, endDeletedSession, keptDeletion } from './session';

/**
 * A deleted account and an ended session both answer 401. So the session is first proven alive, and the request is
 * noted on the device: if its reply is lost, the next refresh, hers or in the background, tells what became of it.
 */
export async function deleteAccount(): Promise<void> {
  const session = currentSession();
  if (!session) throw new ApiFailure('signed-out');
  const accessToken = await renew(session);
  const deletion = keptDeletion(session.userId);
  deletion.write(true);
  try {
    await send({ method: 'DELETE', path: '/me', reply: noReply }, accessToken);
  } catch (error) {
    if (failureOf(error).kind === 'refused') deletion.remove();
    throw error;
  }
  // Her session may have ended while the reply was on its way.
  if (session === currentSession()) endDeletedSession();
  else wipeAccount(session.userId);
}
