import type { ReactElement } from 'react';
import { Modal, type ModalProps } from 'react-native';
import { ToastHost } from '@/components/shell/toast-host';

// Left out, an iPhone turns every modal upright.
const ORIENTATIONS: ModalProps['supportedOrientations'] = ['portrait', 'portrait-upside-down', 'landscape'];

/** A clear modal over the whole screen. iOS shows one at a time, unless the second is drawn inside the first. */
export function Overlay({ children, ...props }: ModalProps): ReactElement {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent supportedOrientations={ORIENTATIONS} {...props}>
      {children}
      <ToastHost atTop />
    </Modal>
  );
}
