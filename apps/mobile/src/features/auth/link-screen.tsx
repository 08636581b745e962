import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Screen } from '@/ui';
import { AuthHeading } from './auth-parts';
import { RedeemForm } from './redeem-form';

/** Where a mail's link leads. Only her tap redeems it, so a mail scanner's visit uses nothing up. */
export function LinkScreen(): ReactNode {
  const fragment = useLocalSearchParams<{ '#'?: string }>()['#'];
  const token = /token=([\w.-]+)/.exec(fragment ?? '')?.[1];
  return (
    <Screen back>
      {token ? (
        <>
          <AuthHeading icon="key" title="Az kaldı" message="Defterine bir dokunuş kaldı." />
          <RedeemForm known={{ token }} onSignedIn={() => router.replace('/')} />
        </>
      ) : (
        <AuthHeading
          icon="key"
          title="Bağlantı eksik"
          message="E-postadaki bağlantıya yeniden dokun ya da yenisini iste."
        />
      )}
      <Button
        variant={token ? 'quiet' : 'gold'}
        label="Yeni bağlantı iste"
        onPress={() => router.replace('/sign-in')}
      />
    </Screen>
  );
}
