import type { auth as source } from '../pt-BR/auth';
import type { Translation } from '../types';

export const auth: Translation<typeof source> = {
  email: 'Email',
  invalidEmail: 'Enter an email like name@example.com.',
  password: 'Password',
  newPassword: 'New password',
  passwordHint: 'At least 8 characters.',
  displayName: 'Your name',
  inviteCode: 'Invite code',
  signIn: {
    tagline: "Your business's queue, bookings and register.",
    submit: 'Sign in',
    forgotPassword: 'Forgot password',
    noAccount: 'New here, or got an invite?',
    sessionExpired: 'Your session has ended. Sign in again: nothing was lost.',
  },
  signUp: {
    title: 'Create account',
    subtitle: 'Try it free for 14 days.',
    inviteHint: "Only if you are joining someone else's business.",
  },
  reset: {
    title: 'Reset password',
    subtitle: "We'll send a code to your email.",
    sendCode: 'Send code',
    codeSent: 'If {{email}} has an account, the code arrives shortly and lasts 15 minutes.',
    code: 'Code from the email',
    submit: 'Save new password',
    resendCode: 'Send another code',
    codeResent: 'Check your email',
    resendLimit: 'We send at most one code a minute.',
    done: 'Password changed',
  },
  invite: {
    title: 'Join a team',
    subtitle: "{{email}} isn't part of any business. Ask the owner for an invite code.",
    submit: 'Join the team',
  },
};
