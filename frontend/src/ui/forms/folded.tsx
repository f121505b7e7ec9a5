import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../controls/touchable';
import { Icon } from '../display/icon';
import { Text } from '../display/text';
import { colors, spacing } from '../theme';
import { ReportError, useUnfoldOnError } from './fold-errors';

interface Props {
  title: string;
  /** What the fields inside say now, in a line, as in "Upright, no stacking on top". */
  summary?: string;
  startOpen?: boolean;
  children: ReactNode;
}

/** The fields of a form that most people leave alone. It opens, and stays open, while one has an error. */
export function Folded({ title, summary, startOpen = false, children }: Props): ReactElement {
  const [isOpen, setOpen] = useState(startOpen);
  const [errors, setErrors] = useState(0);
  const report = useCallback(() => {
    setOpen(true);
    setErrors((count) => count + 1);
    return () => setErrors((count) => count - 1);
  }, []);
  useUnfoldOnError(errors > 0);

  return (
    <View style={styles.section}>
      <Touchable
        aria-label={summary ? `${title}: ${summary}` : title}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen || errors > 0)}
        style={styles.head}
      >
        <View style={styles.words}>
          <Text variant="rowTitle">{title}</Text>
          {summary ? <Text variant="caption">{summary}</Text> : null}
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />
      </Touchable>
      {/* Hidden fields stay mounted, to keep what was typed and to hear of their errors. */}
      <View style={isOpen ? styles.fields : styles.hidden}>
        <ReportError value={report}>{children}</ReportError>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.xs, borderTopColor: colors.divider, borderTopWidth: 1 },
  head: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
  words: { flex: 1 },
  fields: { gap: spacing.md, paddingTop: spacing.sm },
  hidden: { display: 'none' },
});
