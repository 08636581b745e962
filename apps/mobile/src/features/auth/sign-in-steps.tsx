import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/ui';
import { CodeStep } from './code-step';
import { CredentialsStep } from './credentials-step';
import type { Attempt } from './requests';

/** Signing in as part of another page, for someone who has an account. */
export function SignInSteps(): ReactNode {
  const [mail, setMail] = useState<Attempt | null>(null);
  return (
    <>
      {mail && <CodeStep mail={mail} />}
      {mail && <Button variant="quiet" label="Adresi değiştir" onPress={() => setMail(null)} />}
      <View style={mail && { display: 'none' }}>
        <CredentialsStep bare onMailSent={setMail} />
      </View>
    </>
  );
}
