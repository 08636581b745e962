import { fold } from '@ruya/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { deleteAccount, signOut, useProfile } from '@/api';
import { deleteArchive } from '@/features/dreams/queries';
import { countUnsavedCorrections } from '@/features/dreams/unsaved-correction';
import { hasUnsentNote } from '@/features/moods/draft';
import { countUnsent } from '@/features/outbox/outbox';
import { ConfirmSheet, Notice, TextField } from '@/ui';

interface Closable {
  onClose: () => void;
}

function TypedConfirmSheet(props: ComponentProps<typeof ConfirmSheet>): ReactNode {
  const [typed, setTyped] = useState('');
  return (
    <ConfirmSheet {...props} disabled={fold(typed).trim() !== 'sil'}>
      <TextField
        label="Onaylamak için SİL yaz"
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
    </ConfirmSheet>
  );
}

export function DeleteArchiveSheet({ onClose, onDeleted }: Closable & { onDeleted: () => void }): ReactNode {
  const client = useQueryClient();
  const deletion = useMutation({ mutationFn: () => deleteArchive(client), onSuccess: onDeleted });
  return (
    <TypedConfirmSheet
      title="Arşivin silinsin mi?"
      message="Bütün rüyaların, yorumları ve görselleriyle birlikte silinir. Bunu geri alamazsın. Hesabın açık kalır."
      confirmLabel="Arşivi kalıcı olarak sil"
      action={deletion}
      onClose={onClose}
    />
  );
}

export function DeleteAccountSheet({ onClose }: Closable): ReactNode {
  const deletion = useMutation({ mutationFn: deleteAccount });
  return (
    <TypedConfirmSheet
      title="Hesabın silinsin mi?"
      message="Profilin, rüyaların, görsellerin, açılımların, test sonuçların ve ruh hâli kayıtların hemen silinir. Bunu geri alamazsın."
      confirmLabel="Hesabı kalıcı olarak sil"
      action={deletion}
      onClose={onClose}
    />
  );
}

export function SignOutSheet({ onClose }: Closable): ReactNode {
  const userId = useProfile().id;
  const dreams = countUnsent(userId);
  const unsent = dreams + countUnsavedCorrections(userId) + Number(hasUnsentNote(userId));
  const leaving = useMutation({ mutationFn: () => signOut() });
  return (
    <ConfirmSheet
      title="Çıkış yapılsın mı?"
      message="Defterinin bu cihazdaki kopyası silinir. Yeniden girdiğinde rüyalarını yerinde bulursun."
      confirmLabel={unsent === 0 ? 'Evet, çık' : `${unsent === 1 ? 'Taslağı' : 'Taslakları'} sil ve çık`}
      action={leaving}
      onClose={onClose}
    >
      {unsent > 0 && (
        <Notice
          danger
          title={`Gönderilmemiş ${unsent === 1 ? 'bir' : unsent} ${unsent === dreams ? 'rüyan' : 'yazın'} var`}
          message="Yalnızca bu cihazda duruyor; çıkarsan silinir."
        />
      )}
    </ConfirmSheet>
  );
}
