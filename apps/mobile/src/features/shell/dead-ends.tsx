import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, EmptyState, Screen } from '@/ui';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="compass"
        title="Böyle bir sayfa yok"
        message="Bağlantı eskimiş ya da eksik kopyalanmış olabilir."
      >
        <Button label="Ana sayfaya dön" onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="eyeClosed"
        title="Bir şey ters gitti"
        message="Rüyaların ve taslağın yerinde duruyor."
      >
        <Button label="Tekrar dene" onPress={retry} />
      </EmptyState>
    </Screen>
  );
}
