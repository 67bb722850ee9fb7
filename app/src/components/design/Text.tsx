import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TYPE_SCALE, useColors, type Tone, type TypeRole } from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TypeRole;
  tone?: Tone | 'onBrand';
  centered?: boolean;
}

export function Text({ variant = 'body', tone = 'text', centered, style, ...rest }: TextProps) {
  const color = useColors()[tone];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[TYPE_SCALE[variant], { color }, centered && { textAlign: 'center' }, style]}
    />
  );
}
