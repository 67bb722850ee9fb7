import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Inline, Stack } from './Stack';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  /** A badge or a small button at the end of the line. */
  trailing?: ReactNode;
}

export function SectionTitle({ title, trailing }: SectionTitleProps) {
  return (
    <Inline spread wrap style={styles.inset}>
      <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      {trailing}
    </Inline>
  );
}

/** A title, its content and an optional note below. */
export function Section({
  note,
  children,
  ...title
}: SectionTitleProps & { note?: string; children: ReactNode }) {
  return (
    <Stack gap="sm" style={styles.section}>
      <SectionTitle {...title} />
      {children}
      {!!note && (
        <Text variant="hint" tone="quiet" style={styles.inset}>
          {note}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.sm },
  inset: { paddingHorizontal: space.xs },
  title: { flexShrink: 1 },
});
