import { CONSENT, formatDate, turkeyDay } from '@ruya/core';
import { type ReactNode, useState } from 'react';
import { useProfile } from '@/api';
import { useSaveConsent } from '@/features/profile/queries';
import { Button, Column, ConfirmSheet, FailureNotice, MenuRow, Sheet, Text } from '@/ui';
import { PrivacyLink } from './notice';

interface ConsentSheetProps {
  onGiven: () => void;
  onClose: () => void;
}

export function ConsentSheet({ onGiven, onClose }: ConsentSheetProps): ReactNode {
  const save = useSaveConsent();
  return (
    <Sheet title="Önce rızan gerekiyor" onClose={onClose}>
      <Text variant="reading">{CONSENT.text}</Text>
      <Text tone="muted">Dilediğin an Profil’den geri alabilirsin.</Text>
      <FailureNotice error={save.error} />
      <Column gap="xs">
        <Button
          label="Rıza veriyorum"
          busy={save.isPending}
          onPress={() => save.mutate(true, { onSuccess: onGiven })}
        />
        <PrivacyLink />
      </Column>
    </Sheet>
  );
}

function WithdrawSheet({ onClose }: { onClose: () => void }): ReactNode {
  const save = useSaveConsent();
  return (
    <ConfirmSheet
      title="Rızanı geri alıyor musun?"
      message="Bundan sonra yeni rüya ve ruh hâli notu kabul etmeyiz; burçlar, kartlar ve testler açık kalır. Şimdiye kadar yazdıkların, sen silene kadar defterinde durur. Rüyalarının hepsini “Rüya arşivini sil” ile, notlarını ruh hâli geçmişinden silebilirsin."
      confirmLabel="Rızamı geri al"
      action={{ ...save, mutate: () => save.mutate(false, { onSuccess: onClose }) }}
      onClose={onClose}
    />
  );
}

/** On Profile: when she gave her consent, and the way to withdraw or give it. */
export function ConsentRow(): ReactNode {
  const { dataConsent, consentedAt } = useProfile();
  const [open, setOpen] = useState<'give' | 'withdraw' | null>(null);
  const close = (): void => setOpen(null);
  const given = consentedAt ? `${formatDate(turkeyDay(new Date(consentedAt)))} günü verdin` : 'Verdin';
  return (
    <>
      <MenuRow
        icon="quill"
        label="Açık rıza"
        hint={dataConsent ? `${given}; geri alabilirsin` : 'Şu an rızan yok'}
        onPress={() => setOpen(dataConsent ? 'withdraw' : 'give')}
      />
      {open === 'give' && <ConsentSheet onGiven={close} onClose={close} />}
      {open === 'withdraw' && <WithdrawSheet onClose={close} />}
    </>
  );
}
