import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { space, useLargeText, type Tone } from '../../theme';
import { Figure } from './Figure';
import { Text } from './Text';

/** A label over its figure, read out as one. */
export function Metric({ label, value, tone }: { label: string; value: string; tone?: Tone }) {
  return (
    <View accessible style={{ flexGrow: 1, justifyContent: 'space-between', gap: 2 }}>
      <Text variant="caption" tone="quiet">
        {label}
      </Text>
      <Figure tone={tone}>{value}</Figure>
    </View>
  );
}

/** Metrics in even columns, and in one column fewer when text is large. */
export function MetricGrid({ columns = 3, children }: { columns?: number; children: ReactNode }) {
  const across = useLargeText() ? Math.max(1, columns - 1) : columns;
  const width = `${Math.floor(1000 / across) / 10}%` as const;
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', rowGap: 12, marginRight: -space.sm }}>
      {Children.toArray(children).map((metric, index) => (
        <View key={index} style={{ width, paddingRight: space.sm }}>
          {metric}
        </View>
      ))}
    </View>
  );
}
