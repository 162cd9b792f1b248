import Store from 'lucide-react-native/icons/store';
import { Image, StyleSheet, View } from 'react-native';

import { useTheme } from '../theme';
import { Icon } from './Icon';

/** The business's logo, or a shop icon when `uri` is empty. */
export function BusinessLogo({ uri, size = 52 }: { uri?: string | null; size?: number }) {
  const { colors } = useTheme();
  const frame = { width: size, height: size, borderRadius: size * 0.28 };
  return (
    <View
      aria-hidden
      style={[styles.logo, frame, { backgroundColor: uri ? colors.white : colors.brandTint }]}
    >
      {uri ? (
        <Image source={{ uri }} resizeMode="contain" style={frame} />
      ) : (
        <Icon icon={Store} color="brand" size={size / 2} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
