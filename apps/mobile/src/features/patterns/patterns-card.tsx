import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useArchive } from '@/features/dreams/queries';
import { ArtCard, StarMapScene } from '@/ui';

/** On Home, once she has a dream. */
export function PatternsCard(): ReactNode {
  if (!useArchive().data?.length) return null;
  return (
    <ArtCard
      art={<StarMapScene width={108} />}
      title="Rüya haritan"
      hint="Dönüp dönüp gördüklerin"
      onPress={() => router.push('/patterns')}
    />
  );
}
