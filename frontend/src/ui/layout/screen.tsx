import type { Href } from 'expo-router';
import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from '../controls/button';
import { Heading, Text } from '../display/text';
import { colors, sizes, spacing } from '../theme';
import { FormScroll } from './form-scroll';
import { goBack } from './go-back';
import { Inline } from './inline';
import { PageTitle } from './page-title';
import { InListPane } from './split-pane';
import { useIsNarrow, useIsShort } from './window';

interface Props {
  title: string;
  subtitle?: string;
  /** Shows the round Back button. It is the screen's parent, used when there is no history. */
  back?: Href;
  /** Buttons at the right of the title. */
  actions?: ReactNode;
  /** Pinned under the body, above the keyboard. Give each Button `grow`. */
  footer?: ReactNode;
  /** False when the body is its own list, which then takes `listContent` as its content style. */
  scroll?: boolean;
  /** Uses the whole width, for drawings and tables, in place of a readable column. */
  fullWidth?: boolean;
  children: ReactNode;
}

export function Screen(props: Props): ReactElement {
  const { title, subtitle, back, actions, footer, scroll = true, fullWidth, children } = props;
  const isListPane = use(InListPane);
  const isShort = useIsShort();
  const detailTitle = useIsNarrow() ? 'figure' : 'hero';
  const width = !fullWidth && column;
  return (
    <SafeAreaView style={styles.fill}>
      {!isListPane && <PageTitle title={title} />}
      <View style={[styles.header, width, isShort && styles.tight]}>
        {back && <IconButton icon="chevron-back" label="Back" onPress={() => goBack(back)} />}
        <View style={styles.fill}>
          <Heading
            level={isListPane ? 2 : 1}
            variant={isShort ? 'figure' : back ? detailTitle : 'pageTitle'}
            numberOfLines={isShort ? 1 : 2}
          >
            {title}
          </Heading>
          {subtitle ? (
            <Text variant="secondary" numberOfLines={isShort ? 1 : 2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
      {scroll ? (
        <FormScroll tabIndex={0} contentContainerStyle={[styles.body, width]}>
          {children}
        </FormScroll>
      ) : (
        <View style={[styles.fill, width]}>{children}</View>
      )}
      {footer ? (
        <View style={styles.footerRule}>
          <Inline style={[styles.footer, width, isShort && styles.tight]}>{footer}</Inline>
        </View>
      ) : null}
    </SafeAreaView>
  );
}

const column: ViewStyle = { width: '100%', maxWidth: sizes.column, alignSelf: 'center' };

export const listContent: ViewStyle = {
  flexGrow: 1,
  gap: spacing.sm,
  paddingHorizontal: spacing.lg,
  paddingTop: spacing.xs,
  paddingBottom: spacing.xl,
};

const bar = { paddingHorizontal: spacing.lg, paddingVertical: spacing.md };

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { ...bar, minHeight: 72, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  body: { ...listContent, gap: spacing.md },
  footerRule: { borderTopColor: colors.divider, borderTopWidth: 1 },
  footer: bar,
  tight: { minHeight: 52, paddingVertical: spacing.xs },
});
