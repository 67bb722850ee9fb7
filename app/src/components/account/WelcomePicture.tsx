import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../theme';

/** Each as its open and close, in the picture's units: a smaller number is a higher price. */
const CANDLES = [
  [196, 176],
  [176, 188],
  [188, 158],
  [158, 170],
  [170, 142],
  [142, 112],
] as const;
const WAVE = [28, 62, 104, 70, 122, 54, 84, 36, 14];
const LEVEL = 120;
const STEP = { candle: 22, wave: 16 };
const CROSSING = { x: 34 + 5 * STEP.candle, y: LEVEL };

/** Candles climb to an alert's level, and carry on from there as a voice. */
export function WelcomePicture() {
  const colors = useColors();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 328 248">
        {[118, 84, 50].map((radius) => (
          <Circle
            key={radius}
            cx={CROSSING.x + 20}
            cy={LEVEL + 4}
            r={radius}
            fill={colors.brand}
            opacity={0.05}
          />
        ))}
        <Path
          d={`M12 ${LEVEL}H${CROSSING.x}`}
          stroke={colors.outline}
          strokeWidth={1.5}
          strokeDasharray="1 6"
          strokeLinecap="round"
        />
        {CANDLES.map(([open, close], index) => {
          const x = 34 + index * STEP.candle;
          const [top, height] = [Math.min(open, close), Math.abs(open - close)];
          return (
            <G key={x} fill={close < open ? colors.rise : colors.fall}>
              <Rect x={x - 1} y={top - 10} width={2} height={height + 20} rx={1} />
              <Rect x={x - 6} y={top} width={12} height={height} rx={3} />
            </G>
          );
        })}
        {WAVE.map((height, index) => (
          <Rect
            key={index}
            x={CROSSING.x + 20 + index * STEP.wave}
            y={LEVEL - height / 2}
            width={9}
            height={height}
            rx={4.5}
            fill={colors.brand}
          />
        ))}
      </Svg>
    </View>
  );
}
