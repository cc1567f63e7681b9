// On iOS a Modal is a presented view controller. One may not open beside another or while another
// closes, and closing two together leaves an empty one that blocks every touch. A plain view on the
// window has no such rules, but it also covers the system's own sheets, so close it before those.
import { StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

const keepTouch = () => true;

export default function Layer({ label, onClose, children }) {
  return (
    <FullWindowOverlay>
      {/* The overlay ignores the order of its children, so it is given only one. */}
      <View
        collapsable={false}
        aria-label={label}
        onAccessibilityEscape={onClose}
        onStartShouldSetResponder={keepTouch}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </FullWindowOverlay>
  );
}
