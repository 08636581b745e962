import { compatibilitySchema, type Sign, signSchema } from '@ruya/core';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { api, KEEP_OFFLINE, useProfile } from '@/api';
import { Column, IconButton, Loaded, Row, Screen, SignGrid, Text } from '@/ui';
import { PairReading } from './pair-reading';
import { SignSeat } from './sign-seat';

function Pair({ a, b }: { a: Sign; b: Sign }): ReactNode {
  const query = useQuery({
    queryKey: ['compatibility', a, b],
    queryFn: () => api.get(`/compatibility/${a}/${b}`, compatibilitySchema),
    meta: KEEP_OFFLINE,
  });
  return <Loaded query={query}>{(pair) => <PairReading pair={pair} />}</Loaded>;
}

/** `/compatibility?a=aries&b=libra`; the first sign is hers by default. */
export function CompatibilityScreen(): ReactNode {
  const params = useLocalSearchParams();
  const a = signSchema.catch(useProfile().sign).parse(params.a);
  const b = signSchema.nullable().catch(null).parse(params.b);
  const chooseB = (sign: Sign): void => router.setParams({ b: sign });
  return (
    <Screen back title="Aşk uyumu">
      <Row gap="xs">
        <SignSeat label="Senin burcun" value={a} onChange={(sign) => router.setParams({ a: sign })} />
        <IconButton
          icon="swap"
          label="Burçların yerini değiştir"
          tone={b ? 'gold' : 'faint'}
          disabled={!b}
          onPress={() => b && router.setParams({ a: b, b: a })}
        />
        <SignSeat label="Onun burcu" value={b} onChange={chooseB} />
      </Row>
      {b ? (
        <Pair key={a + b} a={a} b={b} />
      ) : (
        <Column gap="lg">
          <Text variant="quote" tone="goldLight" center>
            Aklındaki kişi hangi burçtan?
          </Text>
          <SignGrid label="Aklındaki kişinin burcu" value={null} onChange={chooseB} />
        </Column>
      )}
    </Screen>
  );
}
