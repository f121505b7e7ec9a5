import { BottomSheetModal, type BottomSheetProps } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard } from 'react-native';

export interface SheetSurfaceProps extends Omit<BottomSheetProps, 'children' | 'containerHeight'> {
  label: string;
  /** The system's way out: Android's Back, or Escape. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** Shows the sheet for as long as it is mounted. */
export function SheetSurface({ label, onRequestClose, onClose, ...sheet }: SheetSurfaceProps): ReactElement {
  const modal = useRef<BottomSheetModal>(null);
  const isMounted = useRef(false);

  useEffect(() => {
    const shown = modal.current;
    isMounted.current = true;
    shown?.present();
    return () => {
      isMounted.current = false;
      // Only unmounted, a sheet stays for good if it had not begun to slide in, or if the keyboard's
      // leaving cuts its slide out short.
      shown?.dismiss();
      Keyboard.dismiss();
    };
  }, []);

  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onRequestClose();
      return true;
    });
    return () => listener.remove();
  }, [onRequestClose]);

  return (
    <BottomSheetModal
      {...sheet}
      ref={modal}
      accessibilityLabel={label}
      stackBehavior="push"
      // It also fires when the slide that follows an unmount ends, by which time another sheet may be open.
      onDismiss={() => isMounted.current && onClose?.()}
    />
  );
}
