import type { Candle } from '@stock-voice-alert/core/chart';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import Svg, { Path } from 'react-native-svg';
import { FIGURE_FONT, useColors } from '../../theme';
import { candlePaths, type Box } from './candlePaths';

interface CandleChartProps {
  candles: readonly Candle[];
  /** The days that the width is shared among, which may be more than there are candles. */
  days: number;
  periods: readonly number[];
  formatPrice: (price: number) => string;
  /** The chart in words. */
  summary: string;
  selected: number | undefined;
  onSelect: (index: number | undefined) => void;
}

const PRICE_HEIGHT = 210;
const VOLUME = { y: PRICE_HEIGHT, height: 36 };

function domainOf(candles: readonly Candle[]): [number, number] {
  const prices = candles.flatMap(({ high, low, averages }) => [
    high,
    low,
    ...averages.filter((average) => average !== undefined),
  ]);
  const [low, high] = [Math.min(...prices), Math.max(...prices)];
  const margin = Math.max((high - low) * 0.04, high * 0.002);
  return [low - margin, high + margin];
}

/** chart-kit draws the axes and the averages, over candles that are drawn to its plot. */
export function CandleChart(props: CandleChartProps) {
  const { candles, days, periods, formatPrice, summary, selected, onSelect } = props;
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [plot, setPlot] = useState<Box>();
  const notePlot = useCallback(({ rects }: { rects: (Box & { kind: string })[] }) => {
    const found = rects.find(({ kind }) => kind === 'plot');
    setPlot((known) => (JSON.stringify(known) === JSON.stringify(found) ? known : found));
  }, []);

  const slots = days + 2;
  const domain = domainOf(candles);
  const paths = plot && candlePaths(candles, { plot, domain, slots, volume: VOLUME });
  const data = Array.from({ length: slots }, (_, slot): Record<string, number | null> => {
    const candle = candles[slot - 1];
    const averages = periods.map(
      (period, line) => [period, candle?.averages[line] ?? null] as const,
    );
    return { slot, ...Object.fromEntries(averages) };
  });
  const height = VOLUME.y + VOLUME.height;

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.chart, { height }]}
    >
      {paths && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {/* Rising days are hollow, as on Chinese terminals, so colour is not the only sign. */}
          <Path d={paths.rise.candles} stroke={colors.rise} fill="none" />
          <Path d={paths.fall.candles} stroke={colors.fall} fill={colors.fall} />
          <Path d={paths.rise.volumes} fill={colors.rise} opacity={0.55} />
          <Path d={paths.fall.volumes} fill={colors.fall} opacity={0.55} />
        </Svg>
      )}
      {width > 0 && (
        <View aria-hidden>
          <LineChart
            data={data}
            xKey="slot"
            series={periods.map((period, line) => ({
              yKey: String(period),
              color: colors.lines[line],
              strokeWidth: 1.25,
            }))}
            width={width}
            height={PRICE_HEIGHT}
            yDomain={domain}
            showDots={false}
            showHorizontalGridLines
            legend={false}
            labelStrategy="skip"
            labelMinGap={24}
            formatXLabel={(slot) => candles[Number(slot) - 1]?.date.slice(5) ?? ''}
            formatYLabel={formatPrice}
            selectedIndex={selected === undefined ? -1 : selected + 1}
            crosshair
            activeDot={false}
            interaction={{
              mode: 'tap',
              onSelect: ({ index }) =>
                onSelect(candles[index - 1] && index - 1 !== selected ? index - 1 : undefined),
            }}
            onLayoutDebug={notePlot}
            accessibilityLabel={summary}
            theme={{
              background: 'transparent',
              plotBackground: 'transparent',
              grid: colors.border,
              axis: colors.outline,
              text: colors.quiet,
              mutedText: colors.quiet,
              typography: { fontFamily: FIGURE_FONT, axisLabelSize: 12 },
            }}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { marginHorizontal: -8 } });
