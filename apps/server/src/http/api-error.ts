/** A refusal that the client is told about, as `{code, message}`. The message is Turkish and names the cause. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

/** Also the answer for another person's record, so that its existence stays unknown. */
export const notFound = (message = 'Aradığın şey bulunamadı.'): ApiError =>
  new ApiError(404, 'not_found', message);

export const invalidInput = (message: string): ApiError => new ApiError(400, 'invalid_input', message);

/** An id that the app made, and that stands for something else already. */
export const idTaken = (message: string): ApiError => new ApiError(409, 'id_taken', message);

export const limitReached = (message = 'Günlük sınıra ulaştın'): ApiError =>
  new ApiError(429, 'daily_limit', message);
