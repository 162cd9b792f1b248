import { auth, onboarding } from '../../../src/i18n/pt-BR';
import { defineArea } from '../scenes';
import { disconnectNetwork, fillField, pressExactButton, waitForText } from '../steps';

const submitSignIn = pressExactButton(auth.signIn.submit);

defineArea('account', {
  'sign-in': { samples: ['anonymous'] },
  'sign-in-errors': { samples: ['anonymous'], steps: [submitSignIn] },
  'sign-in-offline': {
    samples: ['anonymous'],
    steps: [
      fillField(auth.email, 'ana@example.com'),
      fillField(auth.password, 'uma-senha'),
      disconnectNetwork,
      submitSignIn,
      waitForText(/conexão/i),
    ],
  },
  'sign-up': { samples: ['anonymous'], steps: [auth.signUp.title] },
  'password-reset': { samples: ['anonymous'], steps: [auth.signIn.forgotPassword] },
  'password-reset-code': {
    samples: ['anonymous'],
    steps: [
      auth.signIn.forgotPassword,
      fillField(auth.email, 'ana@example.com'),
      auth.reset.sendCode,
      waitForText(auth.reset.code),
    ],
  },
  startup: { samples: [], dataUrl: /auth\/session/ },
  'invite-code': { samples: ['removed'], steps: [waitForText(auth.invite.title)] },
  onboarding: {
    samples: ['onboarding'],
    device: 'tallPhone',
    steps: [waitForText(onboarding.title)],
  },
});
