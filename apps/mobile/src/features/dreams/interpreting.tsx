import type { Dream } from '@ruya/core';
import { type ReactNode, useEffect, useState } from 'react';
import { useOnline } from '@/api';
import { Lottie } from '@/device/lottie';
import { Column, Icon, Medallion, PlaceInLine, Text, useReducedMotion } from '@/ui';
import { INTERPRETING } from './interpreting-animation';
import { useDreamRetry } from './queries';

const SIZE = 168;
/** The lexicon answers sooner than this, and then the web player is never fetched. */
const ANIMATE_AFTER_MS = 600;

export function Interpreting({ dream }: { dream: Dream }): ReactNode {
  const online = useOnline();
  const retry = useDreamRetry(dream);
  const reducedMotion = useReducedMotion();
  const [waiting, setWaiting] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setWaiting(true), ANIMATE_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  const still = (
    <Medallion size={SIZE}>
      <Icon name="moon" size={52} filled />
    </Medallion>
  );
  return (
    <Column center gap="sm" role="status">
      {waiting && !reducedMotion ? <Lottie source={INTERPRETING} size={SIZE} still={still} /> : still}
      <Text variant="quote" tone="goldLight" center>
        {dream.line?.ahead ? 'Rüyan sırasını bekliyor' : 'Rüyan yorumlanıyor'}
      </Text>
      <PlaceInLine line={dream.line} retry={retry} />
      <Text tone="muted" center>
        {online
          ? 'Beklemen gerekmez; hazır olunca defterinde bulursun.'
          : 'Bağlantın geri gelince yorumun burada görünür.'}
      </Text>
    </Column>
  );
}
