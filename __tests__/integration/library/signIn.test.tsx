import { act, screen } from '@testing-library/react-native';

import { apiMock } from '../../support/apiMock';
import {
  advanceTime,
  completeSignIn,
  pressButton,
  renderTab,
  requestCode,
  typeText,
} from '../../support/libraryScreens';
import { createErrorBody, getRequests } from '../../support/savedRoutes';

let adapters;

beforeEach(async () => {
  apiMock.onPost('/auth/code').reply(204);
  ({ adapters } = await renderTab('Account'));
  await pressButton('Sign in');
});

describe('the email step', () => {
  test('refuses a malformed address without a request', async () => {
    await requestCode('anna@example');
    expect(screen.getByText('Enter a valid email address')).toBeOnTheScreen();
    expect(getRequests('post', '/auth/code')).toEqual([]);
  });

  test('sends the cleaned address with the language of the app', async () => {
    await requestCode(' Anna@Example.COM ');
    const [{ data }] = getRequests('post', '/auth/code');
    expect(JSON.parse(data)).toEqual({ email: 'anna@example.com', language: 'en' });
  });

  test.each([
    [503, 'mail_unavailable', 'Couldn’t send the code. Try again.'],
    [429, 'rate_limited', 'Too many codes requested. Try again later.'],
    [422, 'validation_failed', 'Enter a valid email address'],
  ])('explains %i %s', async (status, code, expectedMessage) => {
    apiMock.onPost('/auth/code').reply(status, createErrorBody(code));
    await requestCode();
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('continues with the outstanding code if a resend is too soon', async () => {
    const headers = { 'retry-after': '42' };
    apiMock.onPost('/auth/code').reply(429, createErrorBody('resend_too_soon'), headers);
    await requestCode();
    expect(await screen.findByRole('button', { name: 'Resend in 0:42' })).toBeDisabled();
  });

  test('cannot send offline', async () => {
    await act(async () => adapters.connectivity.setConnected(false));
    expect(screen.getByRole('button', { name: 'Send code' })).toBeDisabled();
  });
});

describe('the code step', () => {
  async function submitCode(status, errorCode) {
    apiMock.onPost('/auth/verify').reply(status, createErrorBody(errorCode));
    await requestCode();
    await typeText('6-digit code', '123 456');
  }

  test('signs in on the sixth digit', async () => {
    await completeSignIn();
    expect(await screen.findByText('Signed in as')).toBeOnTheScreen();
  });

  test('asks for the missing digits', async () => {
    await requestCode();
    await typeText('6-digit code', '123');
    await pressButton('Verify');
    expect(screen.getByText('Enter all 6 digits')).toBeOnTheScreen();
  });

  test('clears a wrong code', async () => {
    await submitCode(400, 'code_invalid');
    await screen.findByText('That code isn’t right');
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  test('keeps the digits after a server error', async () => {
    await submitCode(500, 'internal_error');
    await screen.findByText('Couldn’t check the code. Try again.');
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('123456');
  });

  test.each([
    [400, 'code_expired', 'That code has expired'],
    [429, 'too_many_attempts', 'Too many tries. Request a new code'],
  ])('disables the input after %i %s', async (status, code, expectedMessage) => {
    await submitCode(status, code);
    await screen.findByText(expectedMessage);
    expect(screen.getByLabelText('6-digit code')).toBeDisabled();
  });

  test('accepts input again after a resend', async () => {
    await submitCode(429, 'too_many_attempts');
    jest.setSystemTime(Date.now() + 60_000);
    await pressButton('Resend code');
    await advanceTime(0);
    expect(screen.getByLabelText('6-digit code')).toBeEnabled();
  });

  test('returns to the typed address on Change', async () => {
    await requestCode('anna@exmple.com');
    await pressButton('Change');
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('anna@exmple.com');
  });
});
