// The product's mark.
import { Image } from 'expo-image';
import logo from '../../../assets/logo.svg';

export default function Logo({ size, style }) {
  return (
    <Image
      source={logo}
      accessibilityLabel=""
      style={[{ width: size, height: size, borderRadius: size / 4 }, style]}
    />
  );
}
