import { useMutation, useQuery } from '@tanstack/react-query';
import { useAtom, useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';
import { adNetwork } from '@/device/ads';
import { MenuRow, Notice, ReportSheet } from '@/ui';
import { adStateAtom, networkReadyAtom } from './ad-state';

/** On Profile, each only where it applies: her consent to ads, and a report of the last interstitial. */
export function AdRows(): ReactNode {
  const { lastInterstitialId: id } = useAtomValue(adStateAtom);
  const [ready, setReady] = useAtom(networkReadyAtom);
  const [reporting, setReporting] = useState(false);
  const network = adNetwork();
  const hasChoices = useQuery({
    queryKey: ['ad-choices', ready],
    queryFn: async () => (await network?.hasChoices()) ?? false,
    enabled: network !== null,
    staleTime: 0,
  });
  const choosing = useMutation({
    mutationFn: async () => network?.openChoices(),
    onSuccess: () => setReady(false),
  });
  return (
    <>
      {hasChoices.data && <MenuRow icon="eye" label="Reklam tercihlerin" onPress={() => choosing.mutate()} />}
      {choosing.isError && (
        <Notice danger message="Reklam tercihlerini şu an açamadık. Yeniden dener misin?" />
      )}
      {id && (
        <>
          <MenuRow icon="alert" label="Son tam ekran reklamı bildir" onPress={() => setReporting(true)} />
          <ReportSheet subject={{ kind: 'ad', id }} open={reporting} onClose={() => setReporting(false)} />
        </>
      )}
    </>
  );
}
