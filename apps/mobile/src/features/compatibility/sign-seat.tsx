import { type Sign, ZODIAC } from '@ruya/core';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Medallion, Row, SignGlyph, SignSheet, Text, Touchable } from '@/ui';

/** A sign in its ring of rays, or a place left for one. */
export function SignMedal({ sign, size }: { sign: Sign | null; size: number }): ReactNode {
  return (
    <Medallion size={size}>
      {sign ? <SignGlyph sign={sign} size={size / 3} /> : <Icon name="plus" size={size / 4} />}
    </Medallion>
  );
}

interface SignSeatProps {
  label: string;
  value: Sign | null;
  onChange: (sign: Sign) => void;
}

/** One of the two pickers. */
export function SignSeat(props: SignSeatProps): ReactNode {
  const [open, setOpen] = useState(false);
  const name = props.value ? ZODIAC[props.value].name : 'Burç seç';
  return (
    <>
      <Touchable aria-label={`${props.label}: ${name}`} onPress={() => setOpen(true)} style={styles.seat}>
        <SignMedal sign={props.value} size={108} />
        <Text variant="caption" tone="muted" center>
          {props.label}
        </Text>
        <Row gap="xs" center wrap>
          <Text variant="subheading" tone="goldLight" center>
            {name}
          </Text>
          <Icon name="down" size={16} tone="muted" />
        </Row>
      </Touchable>
      {open && <SignSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ seat: { flex: 1 } });
