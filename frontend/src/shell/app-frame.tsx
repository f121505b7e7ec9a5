import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useIsWide } from '@/ui';

import { Dock } from './dock';
import { Main } from './scene';
import { Sidebar } from './sidebar';

/** The dock or the sidebar, around every signed-in screen. */
export function AppFrame({ banner, children }: { banner: ReactNode; children: ReactNode }): ReactElement {
  const isWide = useIsWide();
  return (
    <View style={[styles.fill, isWide && styles.row]}>
      {isWide && <Sidebar />}
      <Main>
        {banner}
        {/* A provider of their own gives screens only the insets that the dock, sidebar or banner leaves. */}
        <SafeAreaProvider>{children}</SafeAreaProvider>
      </Main>
      {!isWide && <Dock />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
});
