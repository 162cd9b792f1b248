import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';

import type { IconComponent } from '../components';
import { type AccessRule } from './access';
import type { DrawerParamList } from './routes';

export interface DrawerItem extends AccessRule {
  name: keyof DrawerParamList;
  component: ComponentType;
  labelKey: ParseKeys;
  icon: IconComponent;
}

/** The drawer's areas in display order. The first is the home screen. */
export const DRAWER_ITEMS: readonly DrawerItem[] = [];
