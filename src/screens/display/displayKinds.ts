import Tablet from 'lucide-react-native/icons/tablet';
import Tv from 'lucide-react-native/icons/tv';

import type { DisplayKind } from '../../../common/display';
import type { IconComponent } from '../../components';

export const DISPLAY_KINDS: readonly DisplayKind[] = ['tv', 'station'];
export const DISPLAY_ICONS: Record<DisplayKind, IconComponent> = { tv: Tv, station: Tablet };
