import { fold } from '@ruya/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { api, endSession, useProfile } from '@/api';
import { signOut } from '@/features/auth/requests';
import { hasUnsentWriting } from '@/features/dreams/draft';
import { deleteArchive } from '@/features/dreams/queries';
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
  const deletion = useMutation({
    mutationFn: () => api.delete('/me'),
    onSuccess: () => endSession({ keepDrafts: false }),
  });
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
  const unsent = hasUnsentWriting(useProfile().id);
  const leaving = useMutation({ mutationFn: signOut });
  return (
    <ConfirmSheet
      title="Çıkış yapılsın mı?"
      message="Defterinin bu cihazdaki kopyası silinir. Yeniden girdiğinde rüyalarını yerinde bulursun."
      confirmLabel={unsent ? 'Taslağı sil ve çık' : 'Evet, çık'}
      action={leaving}
      onClose={onClose}
    >
      {unsent && (
        <Notice
          danger
          title="Gönderilmemiş bir rüyan var"
          message="Yalnızca bu cihazda duruyor; çıkarsan silinir."
        />
      )}
    </ConfirmSheet>
  );
}
