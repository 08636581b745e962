import type { ReactNode } from 'react';
import { EmptyState, Screen } from '@/ui';

export default function ReadingsTab(): ReactNode {
  return (
    <Screen title="Burç ve Kart">
      <EmptyState icon="cards" title="Bu sayfa henüz boş" />
    </Screen>
  );
}
