import type { LucideIcon } from 'lucide-react-native';
import { useContext } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, useTheme, type ColorRole } from '../theme';
import { ContentScaleContext } from './contentScale';

/** Import each icon by path (`lucide-react-native/icons/check`): the root import adds 2 MB. */
export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorRole;
  size?: number;
}

/** Decorative: the control around an icon carries the accessible name. */
export function Icon({ icon: Glyph, color = 'text', size = sizes.icon }: IconProps) {
  const { colors } = useTheme();
  const scale = useContext(ContentScaleContext);
  return <Glyph aria-hidden color={colors[color]} size={size * scale} style={styles.icon} />;
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
