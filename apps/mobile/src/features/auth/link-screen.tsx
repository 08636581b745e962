import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { phoneApp } from '@/device/phone-app';
import { Button, Column, Screen } from '@/ui';
import { AuthHeading } from './auth-parts';
import { RedeemForm } from './redeem-form';

/** A mail has it in the fragment, which reaches no server. The app gets it in the query: its router drops a fragment. */
function useToken(): string | undefined {
  const { '#': fragment = '', token = '' } = useLocalSearchParams<{ '#'?: string; token?: string }>();
  return (/token=([\w.-]+)/.exec(fragment) ?? /^([\w.-]+)$/.exec(token))?.[1];
}

function Entrance({ token }: { token: string }): ReactNode {
  const message = phoneApp
    ? 'Bu bağlantı yalnızca bir kez çalışır. Telefonunda uygulama kuruluysa defterini orada aç.'
    : 'Defterine bir dokunuş kaldı.';
  return (
    <>
      <AuthHeading icon="key" title="Az kaldı" message={message} />
      <Column>
        {phoneApp && (
          <Button
            variant="outline"
            label="Uygulamada aç"
            onPress={() => phoneApp?.open(`link?token=${token}`)}
          />
        )}
        <RedeemForm
          known={{ token }}
          label={phoneApp ? 'Tarayıcıda aç' : undefined}
          onSignedIn={() => router.replace('/')}
        />
      </Column>
    </>
  );
}

/** Where a mail's link leads. Only her tap redeems it, so a mail scanner's visit uses nothing up. */
export function LinkScreen(): ReactNode {
  const token = useToken();
  return (
    <Screen back>
      {token ? (
        <Entrance key={token} token={token} />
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
