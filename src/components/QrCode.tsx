import { View } from 'react-native';
import QrCodeSvg from 'react-native-qrcode-svg';

import { useTheme } from '../theme';

/** The white margin that a scanner needs, as a fraction of the code's size. */
const QUIET_ZONE_RATIO = 0.08;

interface QrCodeProps {
  value: string;
  /** The accessible name. */
  label: string;
  size: number;
  /** `L` gives larger modules, which scan from further away. */
  errorCorrectionLevel?: 'L' | 'M';
}

/** Black on white in both themes. */
export function QrCode({ value, label, size, errorCorrectionLevel = 'M' }: QrCodeProps) {
  const { colors } = useTheme();
  const padding = size * QUIET_ZONE_RATIO;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ padding, borderRadius: padding, backgroundColor: colors.white }}
    >
      <QrCodeSvg value={value} size={size} ecl={errorCorrectionLevel} />
    </View>
  );
}
