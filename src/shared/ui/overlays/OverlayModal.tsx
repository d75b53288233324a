import {Modal, StyleSheet, View, type ModalProps} from 'react-native';

interface OverlayModalProps extends ModalProps {
  /** Called for Android's Back and for VoiceOver's escape gesture. */
  onRequestClose: () => void;
}

/** A transparent edge-to-edge window. Unlike a portal, it also covers an iOS modal screen. */
export function OverlayModal({children, ...props}: OverlayModalProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      supportedOrientations={['portrait', 'landscape']}
      {...props}
    >
      {/* Fabric would flatten a collapsable view, and drop its accessibility handler. */}
      <View collapsable={false} onAccessibilityEscape={props.onRequestClose} style={styles.content}>
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({content: {flex: 1}});
