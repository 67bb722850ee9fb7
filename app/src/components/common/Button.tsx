import { ActivityIndicator, View } from 'react-native';
import { makeStyles, radius, space, TARGET, useColors, type Tone } from '../../theme';
import { Icon, Tap, Text, type Glyph, type TapProps } from '../design';

const INK = { primary: 'onBrand', secondary: 'brand', plain: 'brand', caution: 'caution' } as const;

export interface ButtonProps extends Omit<TapProps, 'children'> {
  label: string;
  variant?: keyof typeof INK;
  icon?: Glyph;
  small?: boolean;
  /** Shows progress, and takes no presses meanwhile. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  small,
  busy,
  onPress,
  style,
  ...tap
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const tone = INK[variant];
  return (
    <Tap
      feel={variant === 'primary' ? 'button' : 'row'}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      {...tap}
      style={[styles.button, styles[variant], small && styles.small, style]}
    >
      {busy ? (
        <View aria-hidden>
          <ActivityIndicator color={colors[tone]} />
        </View>
      ) : (
        icon && <Icon icon={icon} tone={tone} size={small ? 16 : 18} />
      )}
      <Text variant={small ? 'label' : 'strong'} tone={tone} centered style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

interface IconButtonProps extends Omit<TapProps, 'children'> {
  icon: Glyph;
  /** What a screen reader calls it. */
  label: string;
  tone?: Tone;
  tinted?: boolean;
}

export function IconButton({ icon, label, tone = 'text', tinted, style, ...tap }: IconButtonProps) {
  const styles = useStyles();
  const backgroundColor = useColors().tint[tone];
  return (
    <Tap aria-label={label} {...tap} style={[styles.round, tinted && { backgroundColor }, style]}>
      <Icon icon={icon} tone={tone} size={tinted ? 20 : 22} />
    </Tap>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 50,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  small: { minHeight: TARGET, minWidth: TARGET, paddingHorizontal: 12, gap: 6 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.brand },
  secondary: { backgroundColor: colors.tint.brand },
  caution: { backgroundColor: colors.tint.caution },
  plain: {},
  round: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
}));
