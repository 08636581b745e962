import type { ReactNode } from 'react';
import { CardsSection } from '@/features/cards/spread-choice';
import { CompatibilitySection } from '@/features/compatibility/compatibility-section';
import { HoroscopeSection } from '@/features/horoscope/horoscope-section';
import { Disclaimer, Screen } from '@/ui';

/** One section for each feature: horoscope, cards, compatibility. */
export function ReadingsScreen(): ReactNode {
  return (
    <Screen title="Burç ve Kart">
      <HoroscopeSection />
      <CardsSection />
      <CompatibilitySection />
      <Disclaimer />
    </Screen>
  );
}
