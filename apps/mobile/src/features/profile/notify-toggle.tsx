import type { ReactNode } from 'react';
import { useProfile } from '@/api';
import { FailureNotice, Toggle } from '@/ui';
import { useSaveProfile } from './queries';

export const NOTIFY_WORDS = {
  label: 'Sabah bildirimi',
  hint: 'Günün burç yorumu her sabah 09.00’da gelsin.',
};

export function NotifyToggle(): ReactNode {
  const profile = useProfile();
  const save = useSaveProfile();
  return (
    <>
      <Toggle
        {...NOTIFY_WORDS}
        icon="bell"
        value={save.isPending ? save.variables.notifyDaily : profile.notifyDaily}
        disabled={save.isPending}
        onChange={(notifyDaily) => save.mutate({ ...profile, notifyDaily })}
      />
      <FailureNotice error={save.error} />
    </>
  );
}
