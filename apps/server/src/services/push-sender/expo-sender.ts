import { setTimeout as sleep } from 'node:timers/promises';
import { Expo, type ExpoPushErrorReceipt, type ExpoPushTicket } from 'expo-server-sdk';
import type { Log } from '../../log';
import { createPace } from './pace';
import type { PushMessage, PushResult, PushSender } from './push-sender';

const MESSAGES_A_SECOND = 600;
/** The SDK sets no limit of its own. */
const TIMEOUT_MS = 20_000;

const isDead = ({ details }: ExpoPushErrorReceipt): boolean => details?.error === 'DeviceNotRegistered';

function resultOf(ticket: ExpoPushTicket): PushResult {
  if (ticket.status === 'ok') return { status: 'accepted', receiptId: ticket.id };
  return { status: isDead(ticket) ? 'invalid_token' : 'failed' };
}

function inTime<T>(request: Promise<T>): Promise<T> {
  const timeout = sleep(TIMEOUT_MS, undefined, { ref: false }).then(() =>
    Promise.reject(new Error('Timed out')),
  );
  return Promise.race([request, timeout]);
}

export function expoSender(accessToken: string | undefined, log: Log): PushSender {
  const expo = new Expo({ accessToken });
  const pace = createPace(MESSAGES_A_SECOND);

  /** Wrong credentials show only here. Expo's messages quote tokens, so only its codes are logged. */
  function logFaults(answers: ({ status: 'ok' } | ExpoPushErrorReceipt)[]): void {
    const codes = answers.flatMap((answer) =>
      answer.status === 'error' && !isDead(answer) ? [answer.details?.error] : [],
    );
    if (codes.length > 0)
      log.warn({ count: codes.length, codes: [...new Set(codes)] }, 'Expo refused pushes');
  }

  async function post(messages: PushMessage[]): Promise<PushResult[]> {
    try {
      const tickets = await inTime(expo.sendPushNotificationsAsync(messages));
      logFaults(tickets);
      return tickets.map(resultOf);
    } catch (err) {
      log.warn({ err, count: messages.length }, 'Pushes could not be sent');
      return messages.map(() => ({ status: 'failed' }));
    }
  }

  return {
    send: (messages) => pace(messages.length, () => post(messages)),

    async invalidReceipts(receiptIds) {
      const receipts = await inTime(expo.getPushNotificationReceiptsAsync(receiptIds));
      logFaults(Object.values(receipts));
      return Object.entries(receipts).flatMap(([id, receipt]) =>
        receipt.status === 'error' && isDead(receipt) ? [id] : [],
      );
    },
  };
}
