import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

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

/** A phone cannot focus a hidden field, yet counts it as focused and ignores the form's second try. */
function focusAgain(): void {
  const field = TextInput.State.currentlyFocusedInput();
  field?.blur();
  field?.focus();
}

/** The fields of a form that most people leave alone. It opens, and stays open, while one has an error. */
export function Folded({ title, summary, startOpen = false, children }: Props): ReactElement {
  const [state, setState] = useState<'folded' | 'open' | 'opened-by-error'>(startOpen ? 'open' : 'folded');
  const isOpen = state !== 'folded';
  const [errors, setErrors] = useState(0);
  const report = useCallback(() => {
    setState((before) => (before === 'folded' ? 'opened-by-error' : before));
    setErrors((count) => count + 1);
    return () => setErrors((count) => count - 1);
  }, []);
  useUnfoldOnError(errors > 0);
  useEffect(() => {
    if (state === 'opened-by-error' && Platform.OS !== 'web') focusAgain();
  }, [state]);

  return (
    <View style={styles.section}>
      <Touchable
        aria-label={summary ? `${title}: ${summary}` : title}
        aria-expanded={isOpen}
        onPress={() => setState(isOpen && errors === 0 ? 'folded' : 'open')}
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
