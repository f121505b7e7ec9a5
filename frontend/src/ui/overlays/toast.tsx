import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { Button } from '../controls/button';
import { Text } from '../display/text';
import { useIsShort } from '../layout/window';
import { colors, radii, spacing, tones } from '../theme';

const SHOWN_MS = 4000;

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface Toasts {
  /** An object, so that the same words again start the clock again. */
  latest: { message: string; action?: ToastAction } | null;
}

const useToasts = create<Toasts>(() => ({ latest: null }));

/** A passing note that something was done. What must be read goes in a Banner or a dialog. */
export function toast(message: string, action?: ToastAction): void {
  useToasts.setState({ latest: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function dismissToast(): void {
  useToasts.setState({ latest: null });
}

export function ToastHost(): ReactElement {
  const isShort = useIsShort();
  const shown = useToasts(({ latest }) => latest);
  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(dismissToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  const action = shown?.action;
  return (
    <View role="status" style={[styles.layer, isShort && styles.low]}>
      {shown && (
        <View style={styles.toast}>
          <View style={styles.message}>
            <Text>{shown.message}</Text>
          </View>
          {action && (
            <Button
              variant="plain"
              label={action.label}
              style={styles.action}
              onPress={() => {
                dismissToast();
                action.onPress();
              }}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // High enough to clear the dock and a screen's footer.
  layer: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: 176,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  message: {
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    pointerEvents: 'none',
  },
  action: { marginLeft: -spacing.lg },
  low: { bottom: 124 },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
    backgroundColor: colors.raised,
    borderColor: tones.accent.border,
    borderRadius: radii.card,
    borderWidth: 1,
  },
});
