import * as z from 'zod';
import { compatibilitySchema } from './compatibility';
import { idSchema, plainDateSchema, writtenText } from './fields';
import { horoscopeParamsSchema } from './horoscopes';

export const REPORT_REASONS = ['offensive', 'harmful', 'foretells', 'wrong', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_COMMENT_MAX = 500;

/** Names what is reported. The server looks the text up itself, so nobody can put words in the app's mouth. */
export const reportSubjectSchema = z.discriminatedUnion(
  'kind',
  [
    z.object({ kind: z.enum(['dream', 'image', 'reading', 'mood', 'test_result']), id: idSchema }),
    horoscopeParamsSchema.extend({ kind: z.literal('horoscope'), periodStart: plainDateSchema }),
    compatibilitySchema.pick({ signA: true, signB: true }).extend({ kind: z.literal('compatibility') }),
    z.object({ kind: z.literal('ad'), id: writtenText(1, 200) }),
  ],
  'Neyin bildirildiği anlaşılamadı',
);

export const newReportSchema = z.object({
  subject: reportSubjectSchema,
  reason: z.enum(REPORT_REASONS, 'Bir neden seç'),
  comment: writtenText(0, REPORT_COMMENT_MAX).nullish(),
});

export const reportReceiptSchema = z.object({ id: z.string() });

export type ReportSubject = z.infer<typeof reportSubjectSchema>;
export type NewReport = z.infer<typeof newReportSchema>;
