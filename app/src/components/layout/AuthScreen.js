// The frame of a signed-out screen: a white card with the logo, on a dark backdrop.
import { LinearGradient } from 'expo-linear-gradient';
import { KeyboardAvoidingView, ScrollView, StyleSheet, Text, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { COLORS, RADIUS, SHADOWS, SPACING, TEXT } from '../../constants/theme';
import Logo from '../display/Logo';

/** A road that runs to the horizon. */
function Road() {
  return (
    <Svg aria-hidden viewBox="0 0 100 100" preserveAspectRatio="none" style={styles.road}>
      <Path d="M47 0h6l47 100H0z" fill={COLORS.night} opacity={0.55} />
      <Path d="M47 0 0 100h1.500L47.200 0zM53 0l47 100h-1.500L52.800 0z" fill={COLORS.brand} />
      <Path
        d="M49.900 4h.2l.05 8h-.3zM49.800 20h.4l.1 13h-.6zM49.600 44h.8l.15 19h-1.100zM49.300 76h1.400l.2 24h-1.800z"
        fill={COLORS.pale}
        opacity={0.5}
      />
    </Svg>
  );
}

export default function AuthScreen({ title, intro, children }) {
  return (
    <LinearGradient colors={[COLORS.night, COLORS.nightGlow, COLORS.night]} style={styles.fill}>
      <Road />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SafeAreaView style={styles.fill}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centred}>
            <View role="main" style={styles.card}>
              <View style={styles.head}>
                <Logo size={64} />
                <Text role="heading" aria-level={1} style={styles.title}>
                  {title}
                </Text>
                {intro ? <Text style={styles.intro}>{intro}</Text> : null}
              </View>
              {children}
            </View>
          </ScrollView>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  road: { position: 'absolute', bottom: 0, width: '100%', height: '50%' },
  centred: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.md },
  card: {
    ...SHADOWS.raised,
    width: '100%',
    maxWidth: 450,
    padding: SPACING.lg,
    gap: SPACING.md,
    borderRadius: RADIUS.tile,
    backgroundColor: COLORS.card,
  },
  head: { alignItems: 'center', gap: SPACING.sm },
  title: { ...TEXT.headline, color: COLORS.brand, textAlign: 'center' },
  intro: { ...TEXT.secondary, textAlign: 'center' },
});
