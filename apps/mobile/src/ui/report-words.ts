import type { ReportReason, ReportSubject } from '@ruya/core';

export const REASON_LABELS: Record<ReportReason, string> = {
  offensive: 'Kırıcı ya da uygunsuz',
  harmful: 'Zarar verebilir',
  foretells: 'Kehanette bulunuyor',
  wrong: 'Hatalı ya da anlamsız',
  other: 'Başka bir şey',
};

/** `seen` must stay true to what the server copies into a report. */
export const SUBJECT_WORDS: Record<ReportSubject['kind'], { action: string; seen: string }> = {
  dream: {
    action: 'Bu yorumu bildir',
    seen: 'Yorumun tamamı iletilir. Yazdığın rüya eklenmez, ama yorumun özeti onu anlatır.',
  },
  image: { action: 'Bu görseli bildir', seen: 'Görsel iletilir. Yazdığın rüya eklenmez.' },
  mood: {
    action: 'Bu yorumu bildir',
    seen: 'Seçtiğin ruh hâli ve yorumu iletilir. Notun eklenmez, ama yorum ona değinmiş olabilir.',
  },
  reading: { action: 'Bu yorumu bildir', seen: 'Çektiğin kartlar ve yorumları iletilir.' },
  test_result: { action: 'Bu sonucu bildir', seen: 'Testin adı ve sonucun iletilir. Yanıtların eklenmez.' },
  horoscope: { action: 'Bu yorumu bildir', seen: 'Okuduğun burç yorumu iletilir.' },
  compatibility: { action: 'Bu yorumu bildir', seen: 'Seçtiğin iki burç ve uyum yorumu iletilir.' },
  ad: {
    action: 'Reklamı bildir',
    seen: 'Hangi reklamı bildirdiğin iletilir; içeriğini açıklama kutusuna yazabilirsin.',
  },
};
