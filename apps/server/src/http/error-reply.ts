import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { outageOf } from '../db/outage';
import { ApiError, invalidInput, notFound } from './api-error';

const FIELD_NAMES: Record<string, string> = {
  id: 'Kimlik',
  text: 'Rüya metni',
  title: 'Başlık',
  dreamDate: 'Rüya tarihi',
  query: 'Arama',
  month: 'Ay',
  from: 'İlk gün',
  to: 'Son gün',
  range: 'Dönem',
  favorite: 'Favori',
  symbol: 'Sembol',
  feeling: 'Duygu',
  tone: 'Rüyanın havası',
  cursor: 'Sayfa imleci',
  limit: 'Sayfa boyu',
  email: 'E-posta',
  password: 'Şifre',
  currentPassword: 'Şimdiki şifre',
  newPassword: 'Yeni şifre',
  code: 'Kod',
  displayName: 'Ad',
  birthDate: 'Doğum tarihi',
  gender: 'Cinsiyet',
  period: 'Dönem',
  token: 'Anahtar',
  sign: 'Burç',
  signOverride: 'Burç',
  a: 'Birinci burç',
  b: 'İkinci burç',
  notifyDaily: 'Bildirim tercihi',
  dataConsent: 'Açık rıza',
  style: 'Görsel tarzı',
  size: 'Görsel boyu',
  spread: 'Açılım',
  face: 'Kart',
  mood: 'Ruh hâli',
  note: 'Not',
  consentVersion: 'Rıza metninin sürümü',
  subject: 'Bildirilen içerik',
  reason: 'Neden',
  comment: 'Açıklama',
  testId: 'Test',
  version: 'Test sürümü',
  answers: 'Yanıtlar',
};

const FRAMEWORK_ERRORS: Record<number, [code: string, message: string]> = {
  404: ['not_found', 'Aradığın şey bulunamadı.'],
  413: ['too_large', 'Gönderilen veri çok büyük.'],
  415: ['not_json', 'İstek JSON olarak gönderilmeli (Content-Type: application/json).'],
};

const OUTAGE_RETRY_SECONDS = 5;
const OUTAGES = {
  unavailable: 'Defterine şu an ulaşamıyoruz. Birazdan yeniden dene.',
  disk_full: 'Sunucumuzda yer kalmadığı için şu an kaydedemiyoruz. Birazdan yeniden dene.',
};
const FOREIGN_KEY_VIOLATION = '23503';

/** For a failure that is not the request's fault. */
function toServerError(error: FastifyError): ApiError {
  const outage = outageOf(error);
  if (outage) return new ApiError(503, outage, OUTAGES[outage], OUTAGE_RETRY_SECONDS);
  return new ApiError(500, 'server_error', 'Bizden kaynaklanan bir sorun oldu. Birazdan yeniden dene.');
}

function toApiError(error: FastifyError): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const [issue] = error.validation;
    const field = issue?.instancePath.split('/')[1];
    return invalidInput(`${field ? (FIELD_NAMES[field] ?? field) : 'İstek'}: ${issue?.message}`);
  }
  if (error.code === 'FST_ERR_CTP_INVALID_JSON_BODY')
    return new ApiError(400, 'bad_json', 'İstek geçerli bir JSON değil.');
  // Her account, or the record that this one belongs to, was deleted while the request ran.
  if ((error.cause as FastifyError | undefined)?.code === FOREIGN_KEY_VIOLATION)
    return notFound('Bu kayıt az önce silinmiş.');
  const status = error.statusCode ?? 500;
  if (status >= 500) return undefined;
  return new ApiError(status, ...(FRAMEWORK_ERRORS[status] ?? ['bad_request', 'İstek okunamadı.']));
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const known = toApiError(error);
  if (!known) request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  const { status, code, message, retryAfterSeconds } = known ?? toServerError(error);
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  reply.status(status).send({ code, message });
}

const UNREAD_STATUS: Record<string, number> = { HPE_HEADER_OVERFLOW: 431, ERR_HTTP_REQUEST_TIMEOUT: 408 };

/** For what Node could not read as a request, such as an overlong address. */
export function refuseUnread(error: NodeJS.ErrnoException, socket: Socket): void {
  const status = UNREAD_STATUS[error.code ?? ''] ?? 400;
  const body = JSON.stringify({ code: 'bad_request', message: 'İstek okunamadı.' });
  const headers = `Connection: close\r\nContent-Type: application/json\r\nContent-Length: ${Buffer.byteLength(body)}`;
  if (socket.writable)
    socket.write(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\n${headers}\r\n\r\n${body}`);
  socket.destroy();
}
