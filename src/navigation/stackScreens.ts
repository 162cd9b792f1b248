import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { BlockDayScreen } from '../screens/agenda/BlockDayScreen';
import { BlockedDaysScreen } from '../screens/agenda/BlockedDaysScreen';
import { BookingFormScreen } from '../screens/agenda/BookingFormScreen';
import { AddTicketScreen } from '../screens/board/AddTicketScreen';
import { EditTicketScreen } from '../screens/board/EditTicketScreen';
import { AddExpenseScreen } from '../screens/expenses/AddExpenseScreen';
import { EditExpenseScreen } from '../screens/expenses/EditExpenseScreen';
import { HelpTopicScreen } from '../screens/help/HelpTopicScreen';
import { OutboxScreen } from '../screens/outbox/OutboxScreen';
import { PastRegisterScreen } from '../screens/register/PastRegisterScreen';
import { PixAccountScreen } from '../screens/register/pix/PixAccountScreen';
import { RegisterHistoryScreen } from '../screens/register/RegisterHistoryScreen';
import { BusinessProfileScreen } from '../screens/settings/BusinessProfileScreen';
import { ChangePasswordScreen } from '../screens/settings/ChangePasswordScreen';
import { OpeningHoursScreen } from '../screens/settings/hours/OpeningHoursScreen';
import { SubscriptionScreen } from '../screens/subscription/SubscriptionScreen';
import { TeamScreen } from '../screens/team/TeamScreen';
import { ALL_ROLES, OWNER_ONLY, type AccessRule } from './access';
import type { MemberStackParamList, StackScreenProps } from './routes';

type StackScreen = {
  [Name in keyof MemberStackParamList]: AccessRule & {
    name: Name;
    component: ComponentType<StackScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
  };
}[keyof MemberStackParamList];

/** The screens that open above the drawer. */
export const STACK_SCREENS: readonly StackScreen[] = [
  { name: 'AddTicket', component: AddTicketScreen, roles: ALL_ROLES },
  { name: 'EditTicket', component: EditTicketScreen, roles: ALL_ROLES },
  { name: 'Outbox', component: OutboxScreen, roles: ALL_ROLES },
  { name: 'BookingForm', component: BookingFormScreen, roles: ALL_ROLES, module: 'agenda' },
  { name: 'BlockedDays', component: BlockedDaysScreen, roles: ALL_ROLES, module: 'agenda' },
  { name: 'BlockDay', component: BlockDayScreen, roles: OWNER_ONLY, module: 'agenda' },
  {
    name: 'RegisterHistory',
    component: RegisterHistoryScreen,
    roles: OWNER_ONLY,
    module: 'register',
  },
  { name: 'PastRegister', component: PastRegisterScreen, roles: OWNER_ONLY, module: 'register' },
  { name: 'PixAccount', component: PixAccountScreen, roles: OWNER_ONLY, module: 'register' },
  { name: 'AddExpense', component: AddExpenseScreen, roles: OWNER_ONLY, module: 'expenses' },
  { name: 'EditExpense', component: EditExpenseScreen, roles: OWNER_ONLY, module: 'expenses' },
  { name: 'BusinessProfile', component: BusinessProfileScreen, roles: OWNER_ONLY },
  { name: 'OpeningHours', component: OpeningHoursScreen, roles: OWNER_ONLY },
  { name: 'Team', component: TeamScreen, roles: OWNER_ONLY },
  { name: 'Subscription', component: SubscriptionScreen, roles: OWNER_ONLY },
  { name: 'ChangePassword', component: ChangePasswordScreen, roles: ALL_ROLES },
  { name: 'HelpTopic', component: HelpTopicScreen, roles: ALL_ROLES },
];
