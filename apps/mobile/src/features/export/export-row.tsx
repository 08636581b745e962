import { exportFileName } from '@ruya/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ApiFailure, withAccessToken } from '@/api';
import { DownloadFailure } from '@/device/download-failure';
import { files } from '@/device/files';
import { SERVER_ADDRESS } from '@/device/server-address';
import { FailureNotice, MenuRow, Notice, useToday } from '@/ui';

function asApiFailure(error: unknown): never {
  if (!(error instanceof DownloadFailure)) throw error;
  throw new ApiFailure(error.status ? 'unavailable' : 'offline', { status: error.status });
}

/** On Profile: one tap hands her everything of hers, as a zip. */
export function ExportRow(): ReactNode {
  const name = exportFileName(useToday());
  const exporting = useMutation({
    mutationFn: () =>
      withAccessToken((token) =>
        files
          .deliverZip(`${SERVER_ADDRESS}/api/export`, name, { authorization: `Bearer ${token}` })
          .catch(asApiFailure),
      ),
  });
  return (
    <>
      <MenuRow
        icon="download"
        label="Defterimi dışa aktar"
        hint={exporting.isPending ? 'Hazırlanıyor…' : 'Rüyaların, görsellerin ve tüm kayıtların'}
        onPress={() => exporting.isPending || exporting.mutate()}
      />
      {exporting.data === 'downloaded' && (
        <Notice
          icon="check"
          message="Defterin indirildi. Dosyayı açıp içindeki defter.html sayfasından okuyabilirsin."
        />
      )}
      <FailureNotice error={exporting.error} />
    </>
  );
}
