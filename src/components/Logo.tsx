import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../theme';

const MARK_PATH =
  'M23 22H73A7 7 0 0 1 80 29V38A6 6 0 0 0 80 50V59A7 7 0 0 1 73 66H46L32.5 77.3A1.5 1.5 0 0 1 30 76.1V66H23A7 7 0 0 1 16 59V50A6 6 0 0 0 16 38V29A7 7 0 0 1 23 22ZM32 44A5 5 0 0 1 42 44A5 5 0 0 1 32 44ZM49 33.84A16.5 16.5 0 0 1 49 54.16A2.5 2.5 0 0 1 45.06 51.08A11.5 11.5 0 0 0 45.06 36.92A2.5 2.5 0 0 1 49 33.84ZM59.32 29.43A27.5 27.5 0 0 1 59.32 58.57A2.5 2.5 0 0 1 55.08 55.92A22.5 22.5 0 0 0 55.08 32.08A2.5 2.5 0 0 1 59.32 29.43Z';

/** Chamaê's mark, as drawn in assets/brand/logo.svg, in the theme's header colours. */
export function Logo({ size = 64 }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={22} fill={colors.headerGradient[0]} />
      <Path d={MARK_PATH} fill={colors.onHeader} fillRule="evenodd" />
    </Svg>
  );
}
