import { useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { adNetwork } from '@/device/ads';
import type { AdNetwork } from '@/device/types';
import { Label, ReportButton, space } from '@/ui';
import { adStateAtom, networkReadyAtom } from './ad-state';
import { HouseBanner } from './house-banner';
import { type BannerPlace, mayShow } from './rule';

/** Its label, margin and report button come with the ad, so one that fails leaves no gap. */
function NetworkBanner({ Banner }: { Banner: NonNullable<AdNetwork['Banner']> }): ReactNode {
  const [id, setId] = useState<string | null>(null);
  return (
    <View testID="network-banner" style={id ? styles.shown : undefined}>
      {id && <Label tone="muted">Reklam</Label>}
      <Banner onLoaded={setId} />
      {id && <ReportButton subject={{ kind: 'ad', id }} />}
    </View>
  );
}

/** For the foot of a list with this many `rows`. An empty list has none. */
export function AdBanner({ place, rows }: { place: BannerPlace; rows: number | undefined }): ReactNode {
  const state = useAtomValue(adStateAtom);
  const ready = useAtomValue(networkReadyAtom);
  const [openedAt] = useState(Date.now);
  if (!rows || !mayShow('banner', place, state, openedAt)) return null;
  const Banner = adNetwork()?.Banner;
  if (!Banner) return <HouseBanner place={place} />;
  return ready && <NetworkBanner Banner={Banner} />;
}

const styles = StyleSheet.create({ shown: { alignItems: 'center', gap: space.sm, marginTop: space.xl } });
