import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Screen } from '@/ui';
import { CodeStep } from './code-step';
import { CredentialsStep } from './credentials-step';
import type { Attempt } from './requests';

export function SignInScreen(): ReactNode {
  const [mail, setMail] = useState<Attempt | null>(null);
  return (
    <Screen back={mail ? () => setMail(null) : true}>
      {mail && <CodeStep mail={mail} />}
      {/* Hidden, not removed: coming back to mend the address, she finds what she typed. */}
      <View style={mail && { display: 'none' }}>
        <CredentialsStep onMailSent={setMail} />
      </View>
    </Screen>
  );
}
