// Sets a covered screen aside with its layout intact. The stack's own `display: none` would make
// the browser lay it out again on the way back, and a list forget its rows.
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

export const STACK_OPTIONS = { headerShown: false, presentation: 'transparentModal' };

export default function Scene({ children }) {
  const isFocused = useIsFocused();
  return <View style={[styles.scene, !isFocused && styles.covered]}>{children}</View>;
}

const styles = StyleSheet.create({ scene: { flex: 1 }, covered: { contentVisibility: 'hidden' } });
