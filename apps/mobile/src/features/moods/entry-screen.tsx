import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { unlessGone } from '@/api';
import { ConfirmSheet, goBack, IconButton, Loaded, Screen } from '@/ui';
import { EntryView } from './entry-view';
import { deleteMood, useMoodEntry } from './queries';

export function EntryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const client = useQueryClient();
  const query = unlessGone(useMoodEntry(id));
  const [deleting, setDeleting] = useState(false);
  const deletion = useMutation({ mutationFn: () => deleteMood(client, id), onSuccess: goBack });
  const actions = query.data && (
    <IconButton icon="trash" label="Kaydı sil" tone="muted" onPress={() => setDeleting(true)} />
  );
  return (
    <Screen back title="Ruh hâlin" actions={actions}>
      <Loaded query={query}>{(entry) => <EntryView entry={entry} />}</Loaded>
      {deleting && !deletion.isSuccess && (
        <ConfirmSheet
          title="Bu kayıt silinsin mi?"
          message="Notun ve yorumu da silinir. Bunu geri alamazsın."
          confirmLabel="Evet, sil"
          action={deletion}
          onClose={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
}
