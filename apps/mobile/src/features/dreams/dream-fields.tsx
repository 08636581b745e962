import { newDreamSchema } from '@ruya/core';
import type { AnyFieldApi } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { bound, Column, TextField } from '@/ui';
import { LengthNudge } from './writing-hints';

interface DreamFieldProps {
  field: AnyFieldApi;
  busy: boolean;
}

export const TITLE_RULES = { onChange: newDreamSchema.shape.title.unwrap().unwrap() };

export function DreamTextField({
  field,
  busy,
  autoFocus,
}: DreamFieldProps & { autoFocus?: boolean }): ReactNode {
  return (
    <Column>
      <TextField
        hideLabel
        label="Rüyan"
        placeholder="Aklında kaldığı gibi anlat. Dağınık olması hiç sorun değil…"
        multiline
        autoFocus={autoFocus}
        scrollEnabled={false}
        readOnly={busy}
        style={styles.page}
        {...bound(field)}
      />
      <LengthNudge text={field.state.value} />
    </Column>
  );
}

export function DreamTitleField({ field, busy }: DreamFieldProps): ReactNode {
  return <TextField label="Başlık (isteğe bağlı)" readOnly={busy} {...bound(field)} />;
}

const styles = StyleSheet.create({ page: { minHeight: 220 } });
