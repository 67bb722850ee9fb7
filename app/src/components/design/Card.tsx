import { Children, Fragment, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { HAIRLINE, makeStyles, radius, shadow, space } from '../../theme';

/** A padded surface, with a gap between its children. */
export function Card({ style, ...rest }: ViewProps) {
  const styles = useStyles();
  return <View {...rest} style={[styles.surface, styles.padded, style]} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card of rows, with a line between them. */
export function RowGroup({ children, style, ...rest }: ViewProps) {
  const styles = useStyles();
  return (
    <View {...rest} style={[styles.surface, styles.clipped, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** One row's share of a card, for long lists whose rows are drawn one at a time. */
export function CardSlice({
  first,
  last,
  children,
}: Pick<ViewProps, 'children'> & { first: boolean; last: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.slice, styles.clipped, first && styles.top, last && styles.bottom]}>
      {!first && <Divider />}
      {children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  surface: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: HAIRLINE,
    borderRadius: radius.card,
    boxShadow: shadow.rest,
  },
  padded: { padding: space.md, gap: space.md },
  clipped: { overflow: 'hidden' },
  divider: { height: HAIRLINE, marginHorizontal: space.md, backgroundColor: colors.border },
  slice: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: HAIRLINE,
    borderRightWidth: HAIRLINE,
  },
  top: {
    borderTopWidth: HAIRLINE,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  bottom: {
    borderBottomWidth: HAIRLINE,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
