import BottomSheet from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { Modal, StyleSheet, View, type ViewStyle } from 'react-native';

import type { SheetSurfaceProps } from './sheet-surface';

/** Modal gives a browser what the sheet lacks there: the dialog role, a focus trap and Escape. */
export function SheetSurface({ label, onRequestClose, ...sheet }: SheetSurfaceProps): ReactElement {
  return (
    <Modal transparent aria-label={label} onRequestClose={onRequestClose}>
      <View style={styles.window}>
        <BottomSheet {...sheet} detached accessibilityLabel={null} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  // Focus scrolls a box whose overflow is only hidden, which would leave a sheet that was sliding in
  // out of place. `detached` takes that overflow off the sheet's own boxes.
  window: { flex: 1, overflow: 'clip' as ViewStyle['overflow'] },
});
