import BottomSheet from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { Modal } from 'react-native';

import type { SheetSurfaceProps } from './sheet-surface';

/** Modal gives a browser what the sheet lacks there: the dialog role, a focus trap and Escape. */
export function SheetSurface({ label, onRequestClose, ...sheet }: SheetSurfaceProps): ReactElement {
  return (
    <Modal transparent aria-label={label} onRequestClose={onRequestClose}>
      <BottomSheet {...sheet} accessibilityLabel={null} />
    </Modal>
  );
}
