import type { settings as source } from '../pt-BR/settings';
import type { Translation } from '../types';

export const settings: Translation<typeof source> = {
  title: 'Settings',
  sections: {
    business: 'Your business',
    modules: 'Modules',
    alerts: 'Calls and notices',
    device: 'On this device',
    account: 'Account',
  },
  profile: {
    title: 'Business details',
    hint: 'Name, colour, logo and time zone',
  },
  modules: {
    agenda: {
      label: 'Agenda',
      hint: 'Bookings by link or at the counter',
    },
    register: {
      label: 'Register',
      hint: "Payments, withdrawals and the day's closing",
    },
    expenses: {
      label: 'Expenses',
      hint: "The month's bills and what is left",
    },
  },
  voice: {
    label: 'Speak calls',
    hint: 'Says the code, the name and the service point',
  },
  nearTurn: {
    label: 'Near-turn notice',
    option_zero: 'When the customer is next',
    option_one: 'With {{count}} person ahead',
    option_other: 'With {{count}} people ahead',
  },
  joinSound: {
    label: 'Join sound',
    hint: 'Plays when someone joins the queue',
  },
  joinerName: {
    label: 'Say who joined',
    hint: 'Speaks the name of each person who joins',
  },
  theme: {
    label: 'Theme',
    system: 'Same as the device',
    light: 'Light',
    dark: 'Dark',
  },
  language: {
    label: 'Language',
    system: 'Same as the device',
    'pt-BR': 'Português (Brasil)',
    en: 'English',
  },
  password: {
    title: 'Change password',
    current: 'Current password',
    otherDevices: 'Your other devices will ask for the new password.',
  },
  signOut: {
    title: 'Sign out?',
    message: 'To come back you will need your email, your password and a connection.',
    confirm: 'Sign out now',
    anyway: 'Sign out anyway',
    unsent_one:
      "{{count}} entry hasn't been sent. It stays on this device until you sign in again.",
    unsent_other:
      "{{count}} entries haven't been sent. They stay on this device until you sign in again.",
  },
  deleteAccount: {
    label: 'Delete account',
    title: 'Delete your account?',
    ownerMessage:
      "This erases {{businessName}} for good: queues, agenda, register, expenses and history. The team loses access and the QR codes stop working. It can't be undone.",
    attendantMessage:
      "You leave {{businessName}} and your account is erased. The work you did stays in the business's history. It can't be undone.",
    activeSubscription: 'If you subscribed in the app store, cancel there too to stop the charges.',
    confirm: 'Delete for good',
    done: 'Account deleted',
  },
};
