import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FakeRoutes } from '@/test/support/fakeApi';
import { TEST_TIME } from '@/test/support/fakes/device';
import { renderApp } from '@/test/support/renderApp';

import { ACCOUNT_ROUTES, TEST_EMAIL, TEST_TOKENS } from './support';

async function submitEmail(email: string, routes: FakeRoutes = ACCOUNT_ROUTES) {
  const app = await renderApp('/profile', { api: routes });
  fireEvent.press((await screen.findAllByRole('button', { name: 'Sign in' }))[0]);
  fireEvent.changeText(await screen.findByLabelText('Email address'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));

  async function advanceSeconds(seconds: number) {
    jest.mocked(app.adapters.system.getCurrentTime).mockReturnValue(new Date(TEST_TIME.getTime() + seconds * 1000));
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
  return { ...app, advanceSeconds };
}

async function enterCode(code: string) {
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), code);
}

it('requests a code for the trimmed, lower-case address in the language of the app', async () => {
  const requestCode = jest.fn(() => ({ status: 204 }));

  await submitEmail(' Birder@Example.com ', { 'POST /auth/request-code': requestCode });

  expect(await screen.findByText(`We have sent a code to ${TEST_EMAIL}.`)).toBeOnTheScreen();
  expect(requestCode).toHaveBeenCalledWith(expect.objectContaining({ body: { email: TEST_EMAIL, language: 'en' } }));
});

it('shows an error beside a mistyped address', async () => {
  await submitEmail('birder@example');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an email address/);
});

it('keeps the address and says so when the server is unreachable', async () => {
  await submitEmail(TEST_EMAIL, {});

  expect(await screen.findByRole('alert')).toHaveTextContent(/Could not reach Blåhake/);
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(TEST_EMAIL);
});

it('signs in with a pasted code, keeping its leading zeros, and returns to the previous screen', async () => {
  const verifyCode = jest.fn(() => ({ data: TEST_TOKENS }));
  const { getPathname } = await submitEmail(TEST_EMAIL, { ...ACCOUNT_ROUTES, 'POST /auth/verify': verifyCode });

  await enterCode(' 004 217 ');

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  expect(verifyCode.mock.calls).toEqual([[expect.objectContaining({ body: { email: TEST_EMAIL, code: '004217' } })]]);
  expect(getPathname()).toBe('/profile');
});

it.each([
  ['invalid_code', /not right/],
  ['expired_code', /has expired/],
])('explains %s and empties the field', async (code, expectedMessage) => {
  await submitEmail(TEST_EMAIL, { ...ACCOUNT_ROUTES, 'POST /auth/verify': () => ({ status: 400, data: { code } }) });

  await enterCode('111111');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

it('blocks the form for as long as Retry-After says', async () => {
  const lockout = { status: 429, data: { code: 'too_many_attempts' }, headers: { 'retry-after': '540' } };
  const { advanceSeconds } = await submitEmail(TEST_EMAIL, { ...ACCOUNT_ROUTES, 'POST /auth/verify': () => lockout });

  await enterCode('111111');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Wait 9 minutes/);
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  await advanceSeconds(540);

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
});

it('offers a new code after 30 seconds', async () => {
  const { advanceSeconds } = await submitEmail(TEST_EMAIL);
  expect(await screen.findByRole('button', { name: 'Send a new code in 30 s' })).toBeDisabled();

  await advanceSeconds(30);
  fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByText(/We have sent a new code/)).toBeOnTheScreen();
});
