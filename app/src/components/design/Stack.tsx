import { View, type ViewProps } from 'react-native';
import { space } from '../../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

/** Children one under another. */
export function Stack({ gap, grow, style, ...rest }: StackProps) {
  return <View {...rest} style={[{ gap: gap && space[gap] }, grow && { flex: 1 }, style]} />;
}

/** Children side by side. */
export function Inline({
  gap = 'sm',
  wrap,
  spread,
  style,
  ...rest
}: StackProps & { wrap?: boolean; spread?: boolean }) {
  return (
    <Stack
      gap={gap}
      {...rest}
      style={[
        { flexDirection: 'row', alignItems: 'center' },
        wrap && { flexWrap: 'wrap' },
        spread && { justifyContent: 'space-between' },
        style,
      ]}
    />
  );
}
