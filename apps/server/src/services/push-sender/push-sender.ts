/** The most messages, or receipts, in one call. */
export const PUSH_BATCH = 100;

export interface PushMessage {
  to: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

/**
 * `accepted` is no proof of delivery: the receipt may yet say that the token is dead. `failed` is known not to
 * have gone. `unknown` left, and no answer came.
 */
export type PushResult =
  { status: 'accepted'; receiptId?: string } | { status: 'invalid_token' | 'failed' | 'unknown' };

export interface PushSender {
  /**
   * One result for each message, in order. It keeps to the service's rate by itself, and awaits `leaving` when
   * their turn has come, just before they go. It rejects only if `leaving` does, and then sends nothing.
   */
  send(messages: PushMessage[], leaving?: () => Promise<void>): Promise<PushResult[]>;
  /** Those of these receipts which say that their token is dead. */
  invalidReceipts(receiptIds: string[]): Promise<string[]>;
}

const MOST_RECORDED = 1000;

/** Sends nothing, and remembers the latest messages. */
export class PushRecorder implements PushSender {
  messages: PushMessage[] = [];

  async send(messages: PushMessage[], leaving?: () => Promise<void>): Promise<PushResult[]> {
    await leaving?.();
    this.messages = [...this.messages, ...messages].slice(-MOST_RECORDED);
    return messages.map(() => ({ status: 'accepted' }));
  }

  async invalidReceipts(): Promise<string[]> {
    return [];
  }
}
