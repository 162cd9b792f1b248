import { createContext, useContext } from 'react';
import type { TextStyle } from 'react-native';

import { Text, type TextProps } from '../../../components';

const MIN_FONT_SIZE = 10;

/** The dp in one layout unit. The panel never scrolls, so every size follows the screen's. */
export const UnitContext = createContext(16);

/** The panel is at least 80 by 45 units, or 45 by 77 in portrait. */
export function getUnit(width: number, height: number): number {
  return width > height ? Math.min(width / 80, height / 45) : Math.min(width / 45, height / 77);
}

interface TvTextProps extends TextProps {
  /** In layout units. */
  size: number;
  weight?: TextStyle['fontWeight'];
}

/** One line by default. The system's font scale would break the layout, so it doesn't apply. */
export function TvText({ size, weight = '900', style, ...props }: TvTextProps) {
  const fontSize = Math.max(MIN_FONT_SIZE, size * useContext(UnitContext));
  return (
    <Text
      numberOfLines={1}
      allowFontScaling={false}
      {...props}
      style={[{ fontSize, lineHeight: fontSize * 1.2, fontWeight: weight }, style]}
    />
  );
}
