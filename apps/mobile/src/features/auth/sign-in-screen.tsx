import { type ReactNode, useState } from 'react';
import { Screen } from '@/ui';
import type { Attempt } from './requests';
import { SignInSteps } from './sign-in-steps';

export function SignInScreen(): ReactNode {
  const [mail, setMail] = useState<Attempt | null>(null);
  return (
    <Screen back={mail ? () => setMail(null) : true}>
      <SignInSteps mail={mail} onMail={setMail} />
    </Screen>
  );
}
