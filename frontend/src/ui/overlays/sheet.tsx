import { useCallback, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../controls/button';
import { takeTap } from '../controls/second-tap';
import { Heading, Text } from '../display/text';
import { useHistoryGuard } from '../forms/use-history-guard';
import { useUnloadWarning } from '../forms/use-unload-warning';
import { FormScroll } from '../layout/form-scroll';
import { Inline } from '../layout/inline';
import { colors, radii, sizes, spacing } from '../theme';
import { confirmDiscard } from './dialogs';
import { SheetSurface } from './sheet-surface';
import { dismissToast } from './toast';

const GRIP_HEIGHT = 20;
const SLIDE = { duration: 180 };

interface Props {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Holds unsaved input: closing asks first, and a swipe does not close it. */
  dirty?: boolean;
  /** Pinned under the body, above the keyboard. Give each Button `grow`. */
  footer?: ReactNode;
  /** False when the body is its own list; the sheet is then as tall as it can be. */
  scroll?: boolean;
  children: ReactNode;
}

/** A bottom sheet as tall as its content, shown for as long as it is mounted. */
export function Sheet({
  title,
  subtitle,
  onClose,
  dirty,
  footer,
  scroll = true,
  children,
}: Props): ReactElement {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [heights, setHeights] = useState({ head: 0, body: window.height / 2, foot: 0 });
  const measured = (part: keyof typeof heights, height: number): void => {
    if (scroll) setHeights((known) => (known[part] === height ? known : { ...known, [part]: height }));
  };

  const tallest = window.height - insets.top - spacing.lg;
  const needed = Math.ceil(GRIP_HEIGHT + heights.head + heights.body + heights.foot);
  const height = scroll ? Math.min(tallest, needed) : tallest;
  const snapPoints = useMemo(() => [height], [height]);

  const requestClose = useCallback(async () => {
    const mayClose = !dirty || (await confirmDiscard());
    if (mayClose) onClose();
    return mayClose;
  }, [dirty, onClose]);
  useHistoryGuard(true, requestClose);
  useUnloadWarning(dirty === true);
  // A toast about the last action would cover the sheet.
  useEffect(() => dismissToast(), []);
  const Scrim = useCallback(
    () => (
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={(event) => takeTap(event) && requestClose()}
        style={styles.scrim}
      />
    ),
    [requestClose],
  );

  return (
    <SheetSurface
      label={title}
      onRequestClose={requestClose}
      onClose={onClose}
      snapPoints={snapPoints}
      topInset={insets.top}
      animationConfigs={SLIDE}
      enableDynamicSizing={false}
      enableContentPanningGesture={false}
      enableOverDrag={false}
      enablePanDownToClose={!dirty}
      keyboardBlurBehavior="restore"
      // As one accessible element, the sheet would hide its controls from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      backdropComponent={Scrim}
      backgroundComponent={null}
      handleComponent={Grip}
      style={[styles.sheet, { marginHorizontal: Math.max(0, (window.width - sizes.sheet) / 2) }]}
    >
      {/* The sheet gets its height some frames late, and a list with no bound would draw every row. */}
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={requestClose}
        style={[styles.fill, { maxHeight: height - GRIP_HEIGHT }]}
      >
        <View style={styles.head} onLayout={(event) => measured('head', event.nativeEvent.layout.height)}>
          <View style={styles.fill}>
            <Heading variant="figure" numberOfLines={2}>
              {title}
            </Heading>
            {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
          </View>
          <IconButton icon="close" label="Close" variant="plain" onPress={requestClose} />
        </View>
        {scroll ? (
          <FormScroll
            contentContainerStyle={styles.body}
            onContentSizeChange={(_width, bodyHeight) => measured('body', bodyHeight)}
          >
            {children}
          </FormScroll>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {/* Measured in place: the screen's own insets stop at the dock, which the sheet covers. */}
        <SafeAreaView
          edges={['bottom']}
          onLayout={(event) => measured('foot', event.nativeEvent.layout.height)}
        >
          {footer ? <Inline style={styles.footer}>{footer}</Inline> : null}
        </SafeAreaView>
      </View>
    </SheetSurface>
  );
}

function Grip(): ReactElement {
  return (
    <View style={styles.grip}>
      <View style={styles.gripBar} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  sheet: {
    backgroundColor: colors.raised,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  grip: { height: GRIP_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  gripBar: { width: 40, height: 4, backgroundColor: colors.inputBorder, borderRadius: radii.round },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingBottom: spacing.sm,
  },
  body: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopColor: colors.divider,
    borderTopWidth: 1,
  },
});
