import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useProfile } from '@/api';
import { lock } from '@/device/lock';
import { Notice, Toggle } from '@/ui';
import { keptLockKey, useLockKey } from './lock-key';

const HINT = `Her dönüşünde parmak izin, yüzün ya da cihazının şifresi sorulur.${Platform.select({
  android: ' Açıkken ekran görüntüsü alınamaz.',
  web: ' Meraklı gözlerden korur ama tarayıcıdaki kopyayı şifrelemez.',
  default: '',
})}`;

/** A phone with no passcode is told what it lacks. A browser that can't ask shows nothing. */
export function LockToggle(): ReactNode {
  const userId = useProfile().id;
  const on = useLockKey(userId) !== null;
  const available = useQuery({ queryKey: ['lock'], queryFn: () => lock.isAvailable(), staleTime: 0 }).data;
  const turningOn = useMutation({
    mutationFn: async () => {
      const key = await lock.enrol();
      if (!key || !keptLockKey(userId).write(key)) throw new Error('The lock was not turned on');
    },
  });
  const usable = on || available;
  if (!usable && Platform.OS === 'web') return null;
  return (
    <>
      <Toggle
        icon="lock"
        label="Defteri kilitle"
        hint={available === false ? 'Önce telefonunun ayarlarından bir ekran kilidi kur.' : HINT}
        value={on}
        disabled={!usable || turningOn.isPending}
        onChange={(wanted) => (wanted ? turningOn.mutate() : keptLockKey(userId).remove())}
      />
      {turningOn.isError && <Notice message="Kilit kurulamadı. İstersen bir daha dene." />}
    </>
  );
}
