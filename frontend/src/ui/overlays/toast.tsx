import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { Button } from '../controls/button';
import { Text } from '../display/text';
import { colors, radii, sizes, spacing, tones, type Tone } from '../theme';

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 8000;

interface ToastOptions {
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

const useToast = create<{ shown: (ToastOptions & { message: string }) | null }>(() => ({ shown: null }));

/** A passing note that something was done. What must be read goes in a Banner or a dialog. */
export function toast(message: string, options: ToastOptions = {}): void {
  useToast.setState({ shown: { message, ...options } });
  AccessibilityInfo.announceForAccessibility(message);
}

function hideToast(): void {
  useToast.setState({ shown: null });
}

export function ToastHost(): ReactElement {
  const { shown } = useToast();
  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(hideToast, shown.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  const action = shown?.action;
  return (
    <View role="status" style={styles.layer}>
      {shown && (
        <View style={[styles.toast, { borderColor: tones[shown.tone ?? 'accent'].border }]}>
          <Text style={styles.message}>{shown.message}</Text>
          {action && (
            <Button
              variant="plain"
              label={action.label}
              onPress={() => {
                hideToast();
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
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    minHeight: sizes.target,
    backgroundColor: colors.raised,
    borderRadius: radii.card,
    borderWidth: 1,
    pointerEvents: 'box-none',
  },
  message: {
    flexShrink: 1,
    maxWidth: sizes.sheet,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
