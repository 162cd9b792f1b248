import { common, hours, settings, subscription, team } from '../../../src/i18n/pt-BR';
import { LONG_NAMES } from '../sampleData';
import { defineArea } from '../scenes';
import { openDrawerItem, waitForText } from '../steps';

const openSettings = openDrawerItem(settings.title);
const openTeam = [...openSettings, team.hint];

defineArea('settings', {
  settings: {
    samples: ['filled', 'pale', 'attendant'],
    device: 'tallPhone',
    hasOfflineState: true,
    steps: openSettings,
  },
  'business-profile': {
    samples: ['filled', 'pale'],
    steps: [...openSettings, settings.profile.title],
  },
  hours: { samples: ['filled', 'empty'], steps: [...openSettings, hours.title] },
  team: {
    samples: ['filled', 'empty'],
    hasOfflineState: true,
    steps: openTeam,
    dataUrl: /\/(members|invites)$/,
  },
  'invite-sheet': {
    samples: ['pale'],
    steps: [...openTeam, team.invite.create, waitForText(team.invite.instructions)],
  },
  'remove-member-sheet': { steps: [...openTeam, `Remover ${LONG_NAMES.attendant}`] },
  subscription: {
    samples: ['filled', 'expired'],
    hasOfflineState: true,
    steps: [...openSettings, subscription.title],
  },
  'near-turn-sheet': { steps: [...openSettings, settings.nearTurn.label] },
  'language-sheet': { steps: [...openSettings, settings.language.label] },
  'change-password': { steps: [...openSettings, settings.password.title] },
  'sign-out-sheet': { steps: [...openSettings, common.signOut] },
  'delete-account-sheet': { steps: [...openSettings, settings.deleteAccount.label] },
});
