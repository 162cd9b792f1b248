import { act, fireEvent, screen } from '@testing-library/react-native';

import { fillFields, submitSignIn } from '../../../dev/jest/accountSteps';
import { pressButton, renderApp } from '../../../dev/jest/renderApp';
import { refuseWith, stubAccountApi } from '../../../dev/jest/stubAccountApi';

const findDrawerButton = () => screen.findByRole('button', { name: 'Open menu' });

beforeEach(() => jest.useFakeTimers());

describe('sign-in', () => {
  test('valid credentials open the board', async () => {
    stubAccountApi();
    await renderApp();

    await submitSignIn();

    expect(await findDrawerButton()).toBeOnTheScreen();
  });

  test('a malformed email is explained and not sent', async () => {
    const { writes } = stubAccountApi();
    await renderApp();

    fillFields({ Email: 'marina@', Password: 'tesoura-azul' });
    await pressButton('Sign in');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter an email like name@example.com.');
    expect(writes).toEqual([]);
  });

  test('a refusal is explained and keeps the typed email', async () => {
    stubAccountApi().routes['POST /auth/session'] = refuseWith('invalid_credentials', 'password');
    await renderApp();

    await submitSignIn();

    expect(await screen.findByRole('alert')).toHaveTextContent('Wrong email or password.');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('marina@example.com');
  });

  test('no network asks for a connection', async () => {
    delete stubAccountApi().routes['POST /auth/session'];
    await renderApp();

    await submitSignIn();

    expect(await screen.findByRole('alert')).toHaveTextContent('Connection needed');
  });

  test('pressing the return key twice sends one request', async () => {
    const { writes } = stubAccountApi();
    await renderApp();
    fillFields({ Email: 'marina@example.com ', Password: 'tesoura-azul' });
    const passwordInput = screen.getByLabelText('Password');

    await act(async () => {
      fireEvent(passwordInput, 'submitEditing');
      fireEvent(passwordInput, 'submitEditing');
    });
    await findDrawerButton();

    expect(writes).toEqual([
      {
        route: 'POST /auth/session',
        body: { email: 'marina@example.com', password: 'tesoura-azul' },
      },
    ]);
  });

  test('a business that fails to load can be loaded again', async () => {
    const { routes } = stubAccountApi();
    const getBusiness = routes['GET /business'];
    delete routes['GET /business'];
    await renderApp();
    await submitSignIn();
    await screen.findByText("Couldn't load this");

    routes['GET /business'] = getBusiness;
    await pressButton('Try again');

    expect(await findDrawerButton()).toBeOnTheScreen();
  });
});

describe('sign-up', () => {
  async function fillSignUp() {
    await renderApp();
    await pressButton('Create account');
    fillFields({ 'Your name': 'Marina', Email: 'marina@example.com', Password: 'tesoura-azul' });
  }

  test('a new owner continues to onboarding', async () => {
    stubAccountApi({ businessName: '' });
    await fillSignUp();

    await pressButton('Create account');

    expect(await screen.findByText('Set up your business')).toBeOnTheScreen();
  });

  test('the invite code is sent without surrounding spaces', async () => {
    const { writes } = stubAccountApi({ role: 'attendant' });
    await fillSignUp();

    fillFields({ 'Invite code (optional)': ' ABCDE-12345 ' });
    await pressButton('Create account');
    await findDrawerButton();

    expect(writes[0].body).toMatchObject({ inviteCode: 'ABCDE-12345' });
  });

  test('going back with typed text asks first', async () => {
    stubAccountApi();
    await fillSignUp();

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('discarding typed text returns to sign-in', async () => {
    stubAccountApi();
    await fillSignUp();

    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('password reset', () => {
  async function requestCode() {
    await renderApp();
    fillFields({ Email: 'marina@example.com' });
    await pressButton('Forgot password');
    await pressButton('Send code');
    await screen.findByLabelText('New password');
    fillFields({ 'Code from the email': '12345678', 'New password': 'tesoura-nova' });
  }

  test("the code is requested for the typed email, in the user's language", async () => {
    const { writes } = stubAccountApi();

    await requestCode();

    expect(writes[0].body).toEqual({ email: 'marina@example.com', language: 'en' });
  });

  test('the right code signs the user in', async () => {
    stubAccountApi();
    await requestCode();

    await pressButton('Save new password');

    expect(await findDrawerButton()).toBeOnTheScreen();
  });

  test('a wrong code is explained', async () => {
    stubAccountApi().routes['POST /auth/password-reset/confirm'] = refuseWith(
      'invalid_reset_code',
      'code',
    );
    await requestCode();

    await pressButton('Save new password');

    expect(await screen.findByText('This code is wrong or has expired.')).toBeOnTheScreen();
  });
});

describe('a user with no business', () => {
  beforeEach(async () => {
    stubAccountApi({ role: null });
    await renderApp();
    await submitSignIn();
    await screen.findByText('Join a team');
  });

  test('reaches the board with an invite code', async () => {
    fillFields({ 'Invite code': 'ABCDE-12345' });
    await pressButton('Join the team');

    expect(await findDrawerButton()).toBeOnTheScreen();
  });

  test('can sign out', async () => {
    await pressButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
