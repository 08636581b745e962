import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useArchive } from '@/features/dreams/queries';
import { Card, Column, Icon, Medallion, Row, space, Text } from '@/ui';

/** On Home, once she has a dream. */
export function PatternsCard(): ReactNode {
  if (!useArchive().data?.length) return null;
  return (
    <Card style={styles.card} onPress={() => router.push('/patterns')}>
      <Row>
        <Medallion size={84}>
          <Icon name="constellation" size={28} />
        </Medallion>
        <Column grow gap="xs">
          <Text variant="subheading">Rüya haritan</Text>
          <Text variant="caption" tone="muted">
            Tekrar eden sembollerin, duyguların ve Ay takvimin
          </Text>
        </Column>
        <Icon name="forward" size={16} tone="faint" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: space.md } });
