// What lifts a dialog or a sheet above the whole app, on Android and the web.
import { Modal } from 'react-native';

export default function Layer({ label, onClose, children }) {
  return (
    <Modal transparent statusBarTranslucent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
