import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Appointment } from '../api/appointments';
import type { Expense } from '../api/expenses';
import type { Ticket } from '../api/tickets';
import type { TopicId } from '../screens/help/topics';

/** The areas of the drawer. Each has a row in `DRAWER_ITEMS`. */
export type DrawerParamList = {
  Board: undefined;
  Agenda: { date?: string } | undefined;
  Register: undefined;
  Expenses: undefined;
  Statistics: undefined;
  Displays: undefined;
  Share: { queueId: string } | undefined;
  Catalog: undefined;
  Settings: undefined;
  Help: undefined;
};

/** The screens that open above the drawer. Each has a row in `STACK_SCREENS`. */
export type MemberStackParamList = {
  AddTicket: { queueId: string; queueName: string };
  EditTicket: { ticket: Ticket };
  Outbox: undefined;
  /** `start` is a suggestion, which the form keeps only if that slot is free. */
  BookingForm: { date: string; start?: string; appointment?: Appointment };
  BlockedDays: undefined;
  BlockDay: { today: string };
  RegisterHistory: undefined;
  PastRegister: { registerId: string };
  PixAccount: undefined;
  AddExpense: { dueDate: string };
  EditExpense: { expense: Expense; isWholeGroup: boolean };
  BusinessProfile: undefined;
  OpeningHours: undefined;
  Team: undefined;
  Subscription: undefined;
  ChangePassword: undefined;
  HelpTopic: { topicId: TopicId };
};

export type RootStackParamList = MemberStackParamList & {
  SignIn: undefined;
  SignUp: undefined;
  PasswordReset: { email: string };
  Startup: undefined;
  InviteCode: undefined;
  Onboarding: undefined;
  Drawer: NavigatorScreenParams<DrawerParamList> | undefined;
};

export type StackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
