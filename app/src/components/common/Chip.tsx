import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { HAIRLINE, makeStyles, radius, space, TARGET } from '../../theme';
import { Icon, Tap, Text, type Glyph, type TapProps } from '../design';

interface ChipProps extends Omit<TapProps, 'children' | 'style' | 'role'> {
  label: string;
  /** Left out, the chip is a plain button. */
  selected?: boolean;
  /** `radio` when only one of a set can be selected. */
  role?: 'checkbox' | 'radio';
  icon?: Glyph;
}

export function Chip({ label, selected, role = 'checkbox', icon, ...tap }: ChipProps) {
  const styles = useStyles();
  const tone = selected ? 'brand' : 'text';
  const glyph = selected ? Check : icon;
  return (
    <Tap
      role={selected === undefined ? 'button' : role}
      aria-checked={selected}
      {...tap}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {glyph && <Icon icon={glyph} tone={tone} size={14} />}
        <Text variant="label" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </Tap>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { minHeight: TARGET, minWidth: TARGET, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: HAIRLINE,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.tint.brand, borderColor: colors.brand },
  label: { flexShrink: 1 },
}));
