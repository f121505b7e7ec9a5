import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

export type Patch = Record<'left' | 'top' | 'width' | 'height', number>;

const useShield = create<{ raised: { patch: Patch; ms: number } | null }>(() => ({ raised: null }));

/** Covers a patch of the window for a moment, so that no tap there reaches a text box or a list either. */
export function raiseShield(patch: Patch, ms: number): void {
  useShield.setState({ raised: { patch, ms } });
}

export function TapShield(): ReactElement | null {
  const raised = useShield((state) => state.raised);
  useEffect(() => {
    if (!raised) return;
    const timer = setTimeout(() => useShield.setState({ raised: null }), raised.ms);
    return () => clearTimeout(timer);
  }, [raised]);
  // A view that draws nothing is otherwise left out of the native tree.
  return raised && <View collapsable={false} style={[styles.shield, raised.patch]} />;
}

const styles = StyleSheet.create({
  shield: { position: 'absolute' },
});
