const MESSAGES = {
  /** No reply came. The request may still have arrived. */
  offline: 'Bağlantı yok. İnternetini kontrol edip yeniden dene.',
  /** A 5xx, or a reply that doesn't fit its schema. */
  unavailable: 'Şu an sana yanıt veremiyoruz. Biraz sonra yeniden dener misin?',
  /** A 4xx, with the server's own code and message. */
  refused: 'Bu isteği yerine getiremedik.',
  'signed-out': 'Oturumun kapandı. Yeniden giriş yapar mısın?',
};

export type FailureKind = keyof typeof MESSAGES;

/** Every way in which a request fails. `message` is Turkish, and fit to show. */
export class ApiFailure extends Error {
  readonly kind: FailureKind;
  readonly code: string;
  readonly status: number | undefined;

  constructor(kind: FailureKind, reply: { code?: string; message?: string; status?: number } = {}) {
    super(reply.message ?? MESSAGES[kind]);
    this.kind = kind;
    this.code = reply.code ?? kind;
    this.status = reply.status;
  }

  /** Whether sending the same request again can help. */
  get canRetry(): boolean {
    return this.kind === 'offline' || this.kind === 'unavailable';
  }
}

/** Whether the server has no such record: she has deleted it, here or on another device. */
export const isGone = (error: unknown): boolean => failureOf(error).status === 404;

export function failureOf(error: unknown): ApiFailure {
  return error instanceof ApiFailure ? error : new ApiFailure('unavailable');
}
