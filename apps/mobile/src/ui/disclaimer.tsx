import { DISCLAIMER, type ReportSubject, type Writer, WRITER_LABELS } from '@ruya/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './layout';
import { ReportButton } from './report';
import { Text } from './text';
import { colors, radius, space } from './tokens';

interface DisclaimerProps {
  writer?: Writer | null;
  /** What its report button reports. */
  subject?: ReportSubject;
}

/** Closes every generated result, with who wrote it and a way to report it. */
export function Disclaimer({ writer, subject }: DisclaimerProps): ReactNode {
  return (
    <Column gap="sm" center>
      {writer && (
        <Text variant="caption" tone="gold" style={styles.writer}>
          {WRITER_LABELS[writer]}
        </Text>
      )}
      <Text variant="caption" tone="faint" center>
        {DISCLAIMER}
      </Text>
      {subject && <ReportButton subject={subject} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  writer: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.line,
  },
});
