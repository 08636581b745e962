import { useMutation } from '@tanstack/react-query';
import type { ComponentProps, ReactNode } from 'react';
import { share } from '@/device/share';
import { Button, Column, Notice } from '@/ui';

interface ShareButtonProps extends Pick<ComponentProps<typeof Button>, 'label' | 'variant'> {
  /** Gives the address of the JPEG. */
  picture: () => string | Promise<string>;
}

/** Hands a picture to the system's share sheet, and says what happened where no sheet opened. */
export function ShareButton({ picture, ...button }: ShareButtonProps): ReactNode {
  const sharing = useMutation({
    networkMode: 'always',
    mutationFn: async (ready?: string) => {
      const uri = ready ?? (await picture());
      return { uri, outcome: await share.picture(uri) };
    },
  });
  const ready = sharing.data?.outcome === 'needs-tap' ? sharing.data.uri : undefined;
  return (
    <Column>
      {ready && <Notice icon="check" message="Görsel hazır. Paylaşmak için bir kez daha dokun." />}
      {sharing.data?.outcome === 'downloaded' && (
        <Notice icon="download" message="Görsel indirildi. Hikâyene oradan ekleyebilirsin." />
      )}
      {sharing.isError && (
        <Notice danger message="Görsel paylaşılamadı. Bağlantını kontrol edip yeniden dener misin?" />
      )}
      <Button icon="share" busy={sharing.isPending} onPress={() => sharing.mutate(ready)} {...button} />
    </Column>
  );
}
