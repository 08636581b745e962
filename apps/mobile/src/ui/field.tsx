import type { AnyFieldApi } from '@tanstack/react-form';
import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { IconButton } from './button';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Label, Text } from './text';
import { colors, radius, space, typography } from './tokens';

interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A control with its label above, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps): ReactNode {
  return (
    <Column gap="sm">
      {label && <Label tone="muted">{label}</Label>}
      {children}
      {(error ?? hint) && (
        <Text variant="caption" tone={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {error ?? hint}
        </Text>
      )}
    </Column>
  );
}

export interface TextFieldProps extends TextInputProps, Pick<FieldProps, 'hint' | 'error'> {
  label: string;
  /** Keeps the label for screen readers alone. */
  hideLabel?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactNode {
  const { label, hideLabel, hint, error, icon, trailing, style, onFocus, onBlur, ...input } = props;
  const [focused, setFocused] = useState(false);
  return (
    <Field label={hideLabel ? undefined : label} hint={hint} error={error}>
      <View style={[styles.well, focused && styles.focused, !!error && styles.invalid]}>
        {icon && <Icon name={icon} tone="faint" size={20} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.faint}
          selectionColor={colors.gold}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          style={[styles.input, input.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </Field>
  );
}

export function PasswordField(props: TextFieldProps): ReactNode {
  const [shown, setShown] = useState(false);
  const toggle = (
    <IconButton
      icon={shown ? 'eye' : 'eyeClosed'}
      label={shown ? 'Gizle' : 'Göster'}
      tone="muted"
      onPress={() => setShown(!shown)}
    />
  );
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={toggle}
      {...props}
    />
  );
}

export function SearchField(props: TextFieldProps): ReactNode {
  const clear = (
    <IconButton icon="close" label="Aramayı temizle" tone="muted" onPress={() => props.onChangeText?.('')} />
  );
  return (
    <TextField
      hideLabel
      icon="search"
      placeholder={props.label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={100}
      trailing={props.value ? clear : undefined}
      {...props}
    />
  );
}

/** The first message of a form field's schema. */
export function errorOf(field: AnyFieldApi): string | undefined {
  return (field.state.meta.errors[0] as { message: string } | undefined)?.message;
}

/** Ties a `TextField` to a field of a form. */
export function bound(
  field: AnyFieldApi,
): Pick<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error'> {
  return {
    value: field.state.value,
    onChangeText: field.handleChange,
    onBlur: field.handleBlur,
    error: errorOf(field),
  };
}

const styles = StyleSheet.create({
  well: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.well,
  },
  focused: { borderColor: colors.gold, boxShadow: `0 0 0 3px ${colors.goldWash}` },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 13,
    paddingHorizontal: 0,
    color: colors.text,
    fontFamily: typography.reading.fontFamily,
    fontSize: typography.reading.fontSize,
  },
  multiline: { minHeight: 96, lineHeight: typography.reading.lineHeight, textAlignVertical: 'top' },
  trailing: { marginRight: -space.sm },
});
