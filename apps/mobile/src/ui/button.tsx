import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Wash } from './art/canvas';
import { Icon, type IconName } from './icon';
import { Turning } from './motion';
import { Text, type Tone } from './text';
import { colors, radius, space, TOUCH } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

const TONES = { gold: 'onGold', outline: 'goldLight', quiet: 'gold', danger: 'danger' } satisfies Record<
  string,
  Tone
>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** `gold` is for the one main action of a screen. */
  variant?: keyof typeof TONES;
  icon?: IconName;
  busy?: boolean;
}

export function Button({
  label,
  variant = 'gold',
  icon,
  busy,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const tone = disabled ? 'faint' : TONES[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[variant], disabled && variant !== 'quiet' && styles.disabled, style]}
      {...props}
    >
      {variant === 'gold' && !disabled && <Wash from={colors.goldLight} to={colors.goldDeep} />}
      {busy ? (
        <Turning period={2000}>
          <Icon name="sparkle" tone={tone} size={20} filled />
        </Turning>
      ) : (
        icon && <Icon name={icon} tone={tone} size={20} />
      )}
      <Text variant="strong" tone={tone} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  tone?: Tone;
  filled?: boolean;
}

export function IconButton({ icon, label, tone, filled, style, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} style={[styles.round, style]} {...props}>
      <Icon name={icon} tone={tone} filled={filled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: 26,
    overflow: 'hidden',
  },
  gold: { backgroundColor: colors.gold },
  outline: { borderWidth: 1, borderColor: colors.goldDeep },
  quiet: { minHeight: TOUCH, paddingHorizontal: space.md },
  danger: { borderWidth: 1, borderColor: colors.danger, backgroundColor: colors.dangerWash },
  disabled: { backgroundColor: colors.raised, borderColor: colors.raised },
  label: { flexShrink: 1, letterSpacing: 0.3 },
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
