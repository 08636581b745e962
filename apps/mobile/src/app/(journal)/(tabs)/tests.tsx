import type { ReactNode } from 'react';
import { EmptyState, Screen } from '@/ui';

export default function TestsTab(): ReactNode {
  return (
    <Screen title="Testler">
      <EmptyState
        icon="crystal"
        title="Bu sayfa henüz boş"
        message="Günün kartına ve burç yorumuna Burç ve Kart sekmesinden bakabilirsin."
      />
    </Screen>
  );
}
