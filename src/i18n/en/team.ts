import type { team as source } from '../pt-BR/team';
import type { Translation } from '../types';

export const team: Translation<typeof source> = {
  title: 'Team',
  hint: 'Invite and remove attendants',
  members: 'People',
  pendingInvites: 'Pending invites',
  noAttendants: 'Just you, for now',
  attendantAccess:
    "Attendants call tickets, book times and record payments. Register totals, expenses, statistics and the business's settings are yours alone.",
  invite: {
    create: 'Invite an attendant',
    title: 'Invite',
    expiry: 'For one person, until {{date}}',
    instructions: 'They install Chamaê, create an account and type this code.',
    share: 'Send invite',
    copy: 'Copy code',
    copied: 'Code copied',
    revoke: 'Revoke invite',
    message:
      '{{businessName}} invited you to the team. Install Chamaê, create an account and type the code {{code}}',
  },
  remove: {
    label: 'Remove {{name}}',
    title: 'Remove {{name}} from the team?',
    message: 'Their access ends at once, on every device. The work they did stays in the history.',
  },
};
