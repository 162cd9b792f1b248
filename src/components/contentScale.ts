import { createContext, useContext } from 'react';
import type { TextStyle } from 'react-native';

import { typography, type TextVariant } from '../theme';

/** Multiplies the size of text and icons, for a display that is read from a distance. */
export const ContentScaleContext = createContext(1);

export function useTypography(variant: TextVariant): TextStyle {
  const scale = useContext(ContentScaleContext);
  const style: TextStyle & { fontSize: number } = typography[variant];
  if (scale === 1) {
    return style;
  }
  const { fontSize, lineHeight } = style;
  return { ...style, fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}
