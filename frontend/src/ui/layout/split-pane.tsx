import { createContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes } from '../theme';
import { useIsWide } from './window';

export const InListPane = createContext(false);

interface Props {
  list: ReactNode;
  /** The detail. It keeps its state when a turn of the device crosses the breakpoint. */
  children: ReactNode;
}

/** The list beside the detail on a wide window; otherwise the detail alone. */
export function SplitPane({ list, children }: Props): ReactElement {
  return (
    <View style={styles.panes}>
      {useIsWide() && (
        <View style={styles.list}>
          <InListPane value>{list}</InListPane>
        </View>
      )}
      <View style={styles.detail}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: sizes.listPane, borderRightColor: colors.divider, borderRightWidth: 1 },
  detail: { flex: 1 },
});
