import { Platform, StyleSheet } from 'react-native';
import { FIGURE_FONT, type Tone } from '../../theme';
import { Text, type TextProps } from './Text';

/** Red for up and green for down. Print the sign too: the two are alike in lightness. */
export const toneOfMove = (move: number | undefined): Tone =>
  !move ? 'quiet' : move > 0 ? 'rise' : 'fall';

/** A number, in digits of equal width so that it does not shift as it changes. */
export function Figure({ variant = 'strong', style, ...rest }: TextProps) {
  return <Text variant={variant} {...rest} style={[styles.figure, style]} />;
}

const styles = StyleSheet.create({
  figure: {
    fontFamily: Platform.select({
      web: `${FIGURE_FONT}, system-ui, sans-serif`,
      default: FIGURE_FONT,
    }),
    fontWeight: 'normal',
    fontVariant: ['tabular-nums'],
  },
});
