import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useProfile } from '@/api';
import { FailureNotice, Toggle } from '@/ui';
import { changeProfile } from './queries';

export const NOTIFY_WORDS = {
  label: 'Sabah bildirimi',
  hint: 'Günün burç yorumu her sabah 09.00’da gelsin.',
};

export function NotifyToggle(): ReactNode {
  const profile = useProfile();
  const save = useMutation({ mutationFn: (notifyDaily: boolean) => changeProfile({ notifyDaily }) });
  return (
    <>
      <Toggle
        {...NOTIFY_WORDS}
        icon="bell"
        value={save.isPending ? save.variables : profile.notifyDaily}
        disabled={save.isPending}
        onChange={(notifyDaily) => save.mutate(notifyDaily)}
      />
      <FailureNotice error={save.error} />
    </>
  );
}
