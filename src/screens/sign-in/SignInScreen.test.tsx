import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../test-utils/editorDriver';
import { renderApp } from '../../../test-utils/renderApp';
import { createScenario, type Scenario } from '../../../test-utils/scenario';

async function openCodeEntry() {
  const scenario = await createScenario({ isSignedIn: false });
  await renderApp(scenario);
  fireEvent.changeText(screen.getByLabelText('Email'), 'chef@example.com');
  await pressButton('Email me a code');
  await screen.findByText('Check your email');
  return scenario;
}

function enterLatestCode({ database }: Scenario) {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), database.emailCodes.at(-1)?.code);
}

describe('social sign-in', () => {
  it.each([
    { missingFrom: 'the server', onDevice: ['apple', 'google'], onServer: ['google'] },
    { missingFrom: 'the build', onDevice: ['google'], onServer: ['apple', 'google'] },
  ])('hides a provider that $missingFrom lacks', async ({ onDevice, onServer }) => {
    const scenario = await createScenario({ isSignedIn: false });
    Object.assign(scenario.device.adapters.socialSignIn, { providers: onDevice });
    scenario.network.respond('GET /auth/providers', 200, { providers: onServer });

    await renderApp(scenario);

    expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Continue with Apple' })).toBeNull();
  });

  it('offers the providers once the connection returns', async () => {
    const scenario = await createScenario({ isSignedIn: false });
    scenario.device.setConnected(false);
    await renderApp(scenario);

    scenario.device.setConnected(true);

    expect(await screen.findByRole('button', { name: 'Continue with Apple' })).toBeOnTheScreen();
  });

  it('sends nothing when the chef cancels', async () => {
    const scenario = await createScenario({ isSignedIn: false });
    Object.assign(scenario.device.adapters.socialSignIn, { requestCredential: async () => null });
    await renderApp(scenario);

    await pressButton('Continue with Apple');
    await scenario.waitUntilIdle();

    expect(scenario.network.getRequests('POST /auth/social-sessions')).toEqual([]);
  });

  it("explains a failure of the provider's sheet", async () => {
    const scenario = await createScenario({ isSignedIn: false });
    scenario.device.adapters.socialSignIn.requestCredential.mockRejectedValue(new Error('Failed'));
    await renderApp(scenario);

    await pressButton('Continue with Google');

    expect(await screen.findByText(/That sign-in didn't finish/)).toBeOnTheScreen();
  });
});

describe('code entry', () => {
  afterEach(() => jest.restoreAllMocks());

  it.each([
    [400, { code: 'code_incorrect' }, /isn't right/],
    [400, { code: 'code_expired' }, /has expired/],
    [429, { code: 'code_attempts_exhausted' }, /Too many wrong codes/],
    [429, { code: 'rate_limited', retryAt: '2031-03-04T14:04:10' }, /again 4 Mar 2031 at 14:05/],
  ])('explains %d %j', async (status, error, expected) => {
    const scenario = await openCodeEntry();
    scenario.network.respond('POST /auth/email-sessions', status, { ...error, message: '' });

    enterLatestCode(scenario);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('keeps a code that did not reach the server, so that it can be sent again', async () => {
    const scenario = await openCodeEntry();
    scenario.network.dropRequests('POST /auth/email-sessions', { count: 1 });
    enterLatestCode(scenario);
    await screen.findByText(/Can't reach Quayside/);

    await pressButton('Sign in');

    expect(await screen.findByText('No finds yet — log the first one')).toBeOnTheScreen();
  });

  it('allows a resend only after the countdown', async () => {
    const scenario = await openCodeEntry();
    expect(screen.getByText(/Resend code in \d+ s/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Resend/ })).toBeNull();

    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);
    await pressButton('Resend code');

    expect(await screen.findByText('A new code is on its way')).toBeOnTheScreen();
    expect(scenario.database.emailCodes).toHaveLength(2);
  });

  it('keeps the typed address when the chef goes back to change it', async () => {
    await openCodeEntry();

    await pressButton('Change address');

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue('chef@example.com');
  });
});

it('says that unsent work is kept when the session has expired', async () => {
  const scenario = await createScenario();
  scenario.database.sessions = [];

  await renderApp(scenario);

  expect(await screen.findByText(/Unsent work is kept on this phone/)).toBeOnTheScreen();
});

it.each([
  ['   ', 'Enter your name.'],
  ['x'.repeat(41), 'That is 1 character too long.'],
])('refuses the display name "%s"', async (displayName, expected) => {
  await renderApp(await createScenario({ user: { isProfileComplete: false } }));

  fireEvent.changeText(screen.getByLabelText('Your name'), displayName);
  await pressButton('Continue');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
