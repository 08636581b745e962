import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '@/api';
import { hasUnsentWriting } from '@/features/dreams/draft';
import { DreamRow } from '@/features/dreams/dream-row';
import { useArchive } from '@/features/dreams/queries';
import {
  ArtCard,
  Button,
  Card,
  colors,
  Column,
  HarbourScene,
  JournalScene,
  Section,
  space,
  Text,
} from '@/ui';

const RECENT_COUNT = 2;
/** Made once, so that it is not drawn anew whenever she leaves Home or comes back. */
const HARBOUR = <HarbourScene />;

export function WriteCard(): ReactNode {
  const userId = useProfile().id;
  const unsent = useIsFocused() && hasUnsentWriting(userId);
  return (
    <Card style={styles.hero}>
      <View style={styles.picture}>{HARBOUR}</View>
      <Column gap="lg" style={styles.invitation}>
        <Text variant="quote" tone="goldLight" center>
          {unsent ? 'Yarım kalan rüyan seni bekliyor.' : 'Bu gece ne gördün?'}
        </Text>
        <Button icon="quill" label="Rüyanı yaz" onPress={() => router.push('/dream/new')} />
      </Column>
    </Card>
  );
}

export function RecentDreams(): ReactNode {
  const dreams = useArchive().data?.slice(0, RECENT_COUNT) ?? [];
  if (dreams.length === 0) return null;
  return (
    <Section
      title="Son rüyaların"
      action={<Button variant="quiet" label="Tümü" onPress={() => router.navigate('/dreams')} />}
    >
      {dreams.map((dream) => (
        <DreamRow key={dream.id} dream={dream} />
      ))}
    </Section>
  );
}

export function DictionaryCard(): ReactNode {
  return (
    <ArtCard
      art={<JournalScene width={116} />}
      title="Rüya Sözlüğü"
      hint="Yılandan anahtara, her sembolün dili"
      onPress={() => router.push('/symbols')}
    />
  );
}

const styles = StyleSheet.create({
  hero: { padding: 0, gap: 0, borderColor: colors.goldDeep, backgroundColor: colors.well },
  picture: { aspectRatio: 360 / 184 },
  invitation: { padding: space.lg, paddingTop: space.md },
});
