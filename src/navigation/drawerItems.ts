import type { ParseKeys } from 'i18next';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ComponentType } from 'react';

import type { IconComponent } from '../components';
import { BoardScreen } from '../screens/board/BoardScreen';
import { ALL_ROLES, type AccessRule } from './access';
import type { DrawerParamList } from './routes';

export interface DrawerItem extends AccessRule {
  name: keyof DrawerParamList;
  component: ComponentType;
  labelKey: ParseKeys;
  icon: IconComponent;
}

/** The drawer's areas in display order. The first is the home screen. */
export const DRAWER_ITEMS: readonly DrawerItem[] = [
  {
    name: 'Board',
    component: BoardScreen,
    labelKey: 'navigation.board',
    icon: ListOrdered,
    roles: ALL_ROLES,
  },
];
