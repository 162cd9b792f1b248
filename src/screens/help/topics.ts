import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import QrCode from 'lucide-react-native/icons/qr-code';
import Receipt from 'lucide-react-native/icons/receipt';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tv from 'lucide-react-native/icons/tv';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ParseKeys } from 'i18next';

import type { IconComponent } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import type { help } from '../../i18n/pt-BR';
import { ALL_ROLES, OWNER_ONLY, type AccessRule } from '../../navigation/access';
import type { DrawerParamList } from '../../navigation/routes';

export type TopicId = keyof typeof help.topics;

/** A topic whose `module` is off stays listed, so that people learn that the module exists. */
export interface Topic extends AccessRule {
  id: TopicId;
  icon: IconComponent;
  /** The drawer area where the topic's steps start. */
  area?: { name: keyof DrawerParamList; labelKey: ParseKeys };
}

const TOPICS: readonly Topic[] = [
  {
    id: 'counter',
    icon: ListOrdered,
    roles: ALL_ROLES,
    area: { name: 'Board', labelKey: 'navigation.board' },
  },
  {
    id: 'sharing',
    icon: QrCode,
    roles: ALL_ROLES,
    area: { name: 'Share', labelKey: 'share.title' },
  },
  { id: 'customer', icon: Smartphone, roles: ALL_ROLES },
  {
    id: 'displays',
    icon: Tv,
    roles: ALL_ROLES,
    area: { name: 'Displays', labelKey: 'display.title' },
  },
  {
    id: 'team',
    icon: Users,
    roles: OWNER_ONLY,
    area: { name: 'Settings', labelKey: 'settings.title' },
  },
  {
    id: 'agenda',
    icon: CalendarDays,
    roles: ALL_ROLES,
    module: 'agenda',
    area: { name: 'Agenda', labelKey: 'agenda.title' },
  },
  {
    id: 'register',
    icon: Wallet,
    roles: OWNER_ONLY,
    module: 'register',
    area: { name: 'Register', labelKey: 'register.title' },
  },
  {
    id: 'expenses',
    icon: Receipt,
    roles: OWNER_ONLY,
    module: 'expenses',
    area: { name: 'Expenses', labelKey: 'navigation.expenses' },
  },
  { id: 'offline', icon: CloudOff, roles: ALL_ROLES },
];

/** The topics for the member's role, in reading order. */
export function useTopics(): Topic[] {
  const { member } = useAccount();
  return TOPICS.filter(({ roles }) => member && roles.includes(member.role));
}
