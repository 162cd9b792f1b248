import { StyleSheet, View } from 'react-native';

import { radius, sizes, TONE_ROLES, useTheme, type Tone } from '../theme';
import { Icon, type IconComponent } from './Icon';

export function IconTile({ icon, tone = 'brand' }: { icon: IconComponent; tone?: Tone }) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_ROLES[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
});
