import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, IsCovered, LagsWhileCovered } from '@/ui';

import { Backdrop } from './backdrop';

interface Props {
  children: ReactNode;
}

/** The ground under one screen of a stack. */
export function Scene({ children }: Props): ReactElement {
  return (
    <View style={styles.scene}>
      <Backdrop />
      {children}
    </View>
  );
}

/** All but the dock or sidebar. Android draws edge to edge, so it too needs room made for the keyboard. */
export function Main({ children }: Props): ReactElement {
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}

/**
 * In a browser, a screen that was left would otherwise show through and keep its tab stops.
 * It keeps its layout: under `display: none`, a long list measures its rows as empty and loses its place.
 */
export function WhileFocused({ children }: Props): ReactElement {
  const isCovered = !useIsFocused();
  return (
    <View style={[styles.fill, isCovered && Platform.OS === 'web' && styles.hidden]}>
      <IsCovered value={isCovered}>
        <LagsWhileCovered>{children}</LagsWhileCovered>
      </IsCovered>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  hidden: { visibility: 'hidden', contentVisibility: 'hidden' } as ViewStyle,
});
