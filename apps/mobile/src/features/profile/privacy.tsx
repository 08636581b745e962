import { type ReactNode, useState } from 'react';
import { Button, Column, Sheet, Text } from '@/ui';

export const CONSENT =
  'Yazdığım rüyaların, yorumlanması ve defterimde saklanması için işlenmesine açık rıza veriyorum.';

const NOTICE = {
  'Neleri saklıyoruz?':
    'E-posta adresini, profilini ve burada yazdıklarını: rüyalarını, yorumlarını, açılımlarını, test sonuçlarını ve ruh hâli notlarını.',
  'Ne için?':
    'Hesabını açmak, rüyalarını yorumlamak ve defterini sana göstermek için. Yazdıkların reklam ağlarına verilmez, bildirimlerde yer almaz.',
  'Söz sende':
    'Rızanı Profil’den geri alabilirsin; o zaman yeni rüya kabul edilmez. Bir rüyanı, bütün arşivini ya da hesabını dilediğin an silebilirsin.',
};

export function PrivacySheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Sheet title="Aydınlatma metni" onClose={onClose}>
      {Object.entries(NOTICE).map(([question, answer]) => (
        <Column key={question} gap="xs">
          <Text variant="strong">{question}</Text>
          <Text tone="muted">{answer}</Text>
        </Column>
      ))}
    </Sheet>
  );
}

export function PrivacyLink(): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button variant="quiet" label="Aydınlatma metnini oku" onPress={() => setOpen(true)} />
      {open && <PrivacySheet onClose={() => setOpen(false)} />}
    </>
  );
}
