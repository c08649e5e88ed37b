import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { SheetLayout, type SheetLayoutProps } from './SheetLayout';

/** A dialog in the form of a bottom sheet. It is open while it is mounted. */
export function ModalSheet(sheetProps: SheetLayoutProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={sheetProps.onClose}
    >
      <SheetLayout {...sheetProps} />
    </Modal>
  );
}
