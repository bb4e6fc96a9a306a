import { StatusBar } from 'expo-status-bar';
import { Image, StyleSheet, View } from 'react-native';

import heroImage from '../../../assets/paywall-hero.jpg';
import { useTheme } from '../../ui/theme';
import { COLORS, RADIUS, SPACING } from '../../ui/tokens';

/** The 1999 Bridge Creek storm as the 3D view draws it. It fills its parent. */
export function PaywallHero() {
  const isDark = useTheme().name === 'dark';
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, !isDark && styles.card]}>
      <StatusBar style="light" />
      <Image source={heroImage} resizeMode="cover" style={styles.image} />
      {isDark && <View style={[StyleSheet.absoluteFill, styles.fade]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    bottom: SPACING.md,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  image: { width: '100%', height: '100%' },
  fade: {
    backgroundImage: `linear-gradient(to bottom, ${COLORS.dark.page}00 75%, ${COLORS.dark.page})`,
  },
});
