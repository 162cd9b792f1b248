import { View, type ViewStyle } from 'react-native';

import type { GradientProps } from '../../src/adapters/types';

export function BrowserGradient({ colors, style, children }: GradientProps) {
  // react-native-web passes CSS properties through, though React Native's types lack them.
  const gradientStyle = {
    backgroundImage: `linear-gradient(to bottom right, ${colors.join(', ')})`,
  } as ViewStyle;
  return <View style={[style, gradientStyle]}>{children}</View>;
}
