import type { ImageLinks } from '@ruya/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { match } from 'ts-pattern';
import { gallery } from '@/device/gallery';
import { ShareButton } from '@/features/story';
import { Button, Notice } from '@/ui';
import { pictureFile } from './use-picture-file';

export function PictureActions({ image }: { image: ImageLinks }): ReactNode {
  const address = (): Promise<string> => pictureFile(image, 'full');
  const saving = useMutation({ mutationFn: async () => gallery.save(await address()) });
  return (
    <>
      {match(saving.data)
        .with('saved', () => <Notice icon="check" message="Görsel galerine kaydedildi." />)
        .with('downloaded', () => <Notice icon="check" message="Görsel indirildi." />)
        .with('denied', () => (
          <Notice
            icon="lock"
            message="Kaydedebilmemiz için telefonunun ayarlarından fotoğraf ekleme izni ver."
          >
            <Button variant="outline" label="Ayarları aç" onPress={() => void Linking.openSettings()} />
          </Notice>
        ))
        .with(undefined, () => null)
        .exhaustive()}
      {saving.isError && (
        <Notice
          danger
          message="Görsel kaydedilemedi. Bağlantını ve cihazındaki boş yeri kontrol edip yeniden dene."
        />
      )}
      <ShareButton label="Hikâye olarak paylaş" picture={address} />
      <Button
        variant="outline"
        icon="download"
        label="Galeriye kaydet"
        busy={saving.isPending}
        onPress={() => saving.mutate()}
      />
    </>
  );
}
