import { Modal } from 'react-native';

/**
 * Renders an overlay above the tab bar and the system bars. iOS cannot present
 * anything while a Modal is closing, so an overlay that leads to another
 * dialog goes in the overlay prop of Screen instead.
 */
export default function FullScreenModal({ onDismiss, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}
