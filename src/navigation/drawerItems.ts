import type { ParseKeys } from 'i18next';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Layers from 'lucide-react-native/icons/layers';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import QrCode from 'lucide-react-native/icons/qr-code';
import Receipt from 'lucide-react-native/icons/receipt';
import Settings from 'lucide-react-native/icons/settings';
import Tv from 'lucide-react-native/icons/tv';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ComponentType } from 'react';

import type { IconComponent } from '../components';
import { AgendaScreen } from '../screens/agenda/AgendaScreen';
import { BoardScreen } from '../screens/board/BoardScreen';
import { DisplaysScreen } from '../screens/display/DisplaysScreen';
import { ExpensesScreen } from '../screens/expenses/ExpensesScreen';
import { HelpScreen } from '../screens/help/HelpScreen';
import { CatalogScreen } from '../screens/queues/CatalogScreen';
import { RegisterScreen } from '../screens/register/RegisterScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ShareScreen } from '../screens/share/ShareScreen';
import { StatisticsScreen } from '../screens/statistics/StatisticsScreen';
import { ALL_ROLES, OWNER_ONLY, type AccessRule } from './access';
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
  {
    name: 'Agenda',
    component: AgendaScreen,
    labelKey: 'agenda.title',
    icon: CalendarDays,
    roles: ALL_ROLES,
    module: 'agenda',
  },
  {
    name: 'Register',
    component: RegisterScreen,
    labelKey: 'register.title',
    icon: Wallet,
    roles: OWNER_ONLY,
    module: 'register',
  },
  {
    name: 'Expenses',
    component: ExpensesScreen,
    labelKey: 'navigation.expenses',
    icon: Receipt,
    roles: OWNER_ONLY,
    module: 'expenses',
  },
  {
    name: 'Statistics',
    component: StatisticsScreen,
    labelKey: 'navigation.statistics',
    icon: ChartColumn,
    roles: OWNER_ONLY,
  },
  {
    name: 'Displays',
    component: DisplaysScreen,
    labelKey: 'display.title',
    icon: Tv,
    roles: ALL_ROLES,
  },
  {
    name: 'Share',
    component: ShareScreen,
    labelKey: 'share.title',
    icon: QrCode,
    roles: ALL_ROLES,
  },
  {
    name: 'Catalog',
    component: CatalogScreen,
    labelKey: 'catalog.title',
    icon: Layers,
    roles: OWNER_ONLY,
  },
  {
    name: 'Settings',
    component: SettingsScreen,
    labelKey: 'settings.title',
    icon: Settings,
    roles: ALL_ROLES,
  },
  {
    name: 'Help',
    component: HelpScreen,
    labelKey: 'help.title',
    icon: CircleQuestionMark,
    roles: ALL_ROLES,
  },
];
