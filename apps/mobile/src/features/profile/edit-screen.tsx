import type { ReactNode } from 'react';
import { useProfile } from '@/api';
import { goBack, Screen } from '@/ui';
import { ProfileForm } from './profile-form';

export function EditProfileScreen(): ReactNode {
  return (
    <Screen back title="Profilini düzenle">
      <ProfileForm profile={useProfile()} onSaved={goBack} />
    </Screen>
  );
}
