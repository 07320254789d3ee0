import type { ReactElement } from 'react';
import { Modal, type ModalProps } from 'react-native';

// Left out, an iPhone turns every modal upright.
const ORIENTATIONS: ModalProps['supportedOrientations'] = ['portrait', 'portrait-upside-down', 'landscape'];

/** A clear modal over the whole screen. iOS shows one at a time, unless the second is drawn inside the first. */
export function Overlay(props: ModalProps): ReactElement {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent supportedOrientations={ORIENTATIONS} {...props} />
  );
}
