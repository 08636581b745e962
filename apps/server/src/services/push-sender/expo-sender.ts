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

/** How a request fails once it is on its way. Any other fault of the network comes before that. */
const CUT_OFF = ['ECONNRESET', 'UND_ERR_SOCKET', 'UND_ERR_HEADERS_TIMEOUT', 'UND_ERR_BODY_TIMEOUT'];

/** Whether Expo refused the request or was never reached. A gateway's timeout says neither. */
function neverWent({ statusCode, cause }: { statusCode?: number; cause?: { code?: string } }): boolean {
  if (statusCode) return statusCode >= 400 && statusCode !== 504;
  return cause?.code !== undefined && !CUT_OFF.includes(cause.code);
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
      const status = neverWent(err as object) ? 'failed' : 'unknown';
      return messages.map(() => ({ status }));
    }
  }

  return {
    send: (messages, leaving) => pace(messages.length, () => post(messages), leaving),

    async invalidReceipts(receiptIds) {
      const receipts = await inTime(expo.getPushNotificationReceiptsAsync(receiptIds));
      logFaults(Object.values(receipts));
      return Object.entries(receipts).flatMap(([id, receipt]) =>
        receipt.status === 'error' && isDead(receipt) ? [id] : [],
      );
    },
  };
}
