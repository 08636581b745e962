import {
  hasCrisisWording,
  newReportSchema,
  REPORT_REASONS,
  type ReportReason,
  reportReceiptSchema,
  type ReportSubject,
} from '@ruya/core';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { api } from '@/api/client';
import { Button } from './button';
import { ChipGroup } from './choice';
import { CrisisHelp } from './crisis-help';
import { Field, TextField } from './field';
import { Glyph } from './icon';
import { Row } from './layout';
import { FailureNotice, Notice } from './notice';
import { REASON_LABELS, SUBJECT_WORDS } from './report-words';
import { Sheet } from './sheet';
import { Text } from './text';
import { space } from './tokens';
import { Touchable } from './touchable';

const FLAG = 'M6 21V4M6 5c4-2.5 8 2.5 13 0v9c-5 2.5-9-2.5-13 0';
const REASONS = REPORT_REASONS.map((value) => ({ value, label: REASON_LABELS[value] }));

interface ReportSheetProps {
  subject: ReportSubject;
  /** It stays mounted while closed, so that a stray tap outside loses nothing that she typed. */
  open: boolean;
  onClose: () => void;
}

export function ReportSheet({ subject, open, onClose }: ReportSheetProps): ReactNode {
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [comment, setComment] = useState('');
  const sending = useMutation({
    mutationFn: () => api.post('/reports', reportReceiptSchema, { subject, reason, comment }),
  });
  if (!open) return null;
  const { action, seen } = SUBJECT_WORDS[subject.kind];
  const commentError = newReportSchema.shape.comment.safeParse(comment).error?.issues[0]?.message;
  const help = !sending.isIdle && hasCrisisWording(comment) && <CrisisHelp />;

  if (sending.isSuccess) {
    const finish = (): void => {
      sending.reset();
      setReason(null);
      setComment('');
      onClose();
    };
    return (
      <Sheet title="Teşekkür ederiz" onClose={finish}>
        {help}
        <Notice icon="check" message="Bildirimin bize ulaştı. Buradan sana yanıt yazamıyoruz." />
        <Button variant="outline" label="Tamam" onPress={finish} />
      </Sheet>
    );
  }
  return (
    <Sheet title={action} onClose={onClose}>
      {help}
      <Field label="Sorun ne?">
        <ChipGroup label="Sorun ne?" options={REASONS} value={reason} onChange={setReason} />
      </Field>
      <TextField
        multiline
        label="Açıklama (isteğe bağlı)"
        value={comment}
        onChangeText={setComment}
        error={commentError}
      />
      <Notice
        icon="eye"
        title="Ekibimiz neyi görür?"
        message={`${seen} Seçtiğin neden ve açıklaman da okunur; adın ve e-posta adresin bildirimde yer almaz.`}
      />
      <FailureNotice error={sending.error} />
      <Button
        label="Gönder"
        disabled={!reason || Boolean(commentError)}
        busy={sending.isPending}
        onPress={() => sending.mutate()}
      />
    </Sheet>
  );
}

/** One quiet line under a generated text, a picture or an ad. */
export function ReportButton({ subject }: { subject: ReportSubject }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        onPress={() => setOpen(true)}
        style={{ alignSelf: 'center', justifyContent: 'center', paddingHorizontal: space.md }}
      >
        <Row gap="xs">
          <Glyph path={FLAG} size={16} tone="muted" />
          <Text variant="caption" tone="muted">
            {SUBJECT_WORDS[subject.kind].action}
          </Text>
        </Row>
      </Touchable>
      <ReportSheet
        key={JSON.stringify(subject)}
        subject={subject}
        open={open}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
