import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/ui';
import { CodeStep } from './code-step';
import { CredentialsStep } from './credentials-step';
import type { Attempt } from './requests';

interface SignInStepsProps {
  /** The attempt whose mail she is waiting for. */
  mail: Attempt | null;
  onMail: (mail: Attempt | null) => void;
  /** As part of another page, for someone who has an account. */
  bare?: boolean;
}

/** Her address and password, and then the mail's code if one was sent. */
export function SignInSteps({ mail, onMail, bare }: SignInStepsProps): ReactNode {
  return (
    <>
      {mail && <CodeStep mail={mail} />}
      {mail && bare && <Button variant="quiet" label="Adresi değiştir" onPress={() => onMail(null)} />}
      {/* Hidden, not removed: coming back to mend the address, she finds what she typed. */}
      <View style={mail && { display: 'none' }}>
        <CredentialsStep bare={bare} onMailSent={onMail} />
      </View>
    </>
  );
}
