import {Modal, type ModalProps} from 'react-native';

/** A transparent edge-to-edge window. Unlike a portal, it also covers an iOS modal screen. */
export function OverlayModal(props: ModalProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      supportedOrientations={['portrait', 'landscape']}
      {...props}
    />
  );
}
