import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import Config from 'react-native-config';
import { createSocialSignIn } from './socialSignIn';

jest.mock('react-native-config', () => ({}));
jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    performRequest: jest.fn(),
    Operation: { LOGIN: 1 },
    Scope: { EMAIL: 0, FULL_NAME: 1 },
    Error: { CANCELED: '1001' },
  },
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
  isErrorWithCode: error => 'code' in error,
}));

const { requestCredential } = createSocialSignIn();

it.each([
  ['ios', '', '', ['apple']],
  ['ios', 'web', '', ['apple']],
  ['ios', 'web', 'ios', ['apple', 'google']],
  ['android', '', 'ios', []],
  ['android', 'web', '', ['google']],
])('on %s with client IDs %j and %j offers %j', (platform, webClientId, iosClientId, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  Object.assign(Config, { GOOGLE_WEB_CLIENT_ID: webClientId, GOOGLE_IOS_CLIENT_ID: iosClientId });

  expect(createSocialSignIn().providers).toEqual(expected);
});

describe('Apple', () => {
  const response = { identityToken: 'token', nonce: 'raw', authorizationCode: 'code' };

  it('returns the token with its unhashed nonce, code and name', async () => {
    const fullName = { givenName: 'Test', familyName: 'Chef' };
    appleAuth.performRequest.mockResolvedValue({ ...response, fullName });

    expect(await requestCredential('apple')).toEqual({
      provider: 'apple',
      idToken: 'token',
      nonce: 'raw',
      authorizationCode: 'code',
      displayName: 'Test Chef',
    });
  });

  it('omits the name after the first authorisation', async () => {
    const fullName = { givenName: null, familyName: null };
    appleAuth.performRequest.mockResolvedValue({ ...response, fullName });

    expect((await requestCredential('apple')).displayName).toBeUndefined();
  });

  it('resolves to null when cancelled', async () => {
    appleAuth.performRequest.mockRejectedValue({ code: '1001' });

    expect(await requestCredential('apple')).toBeNull();
  });

  it('rejects on another error', async () => {
    appleAuth.performRequest.mockRejectedValue({ code: '1000' });

    await expect(requestCredential('apple')).rejects.toEqual({ code: '1000' });
  });
});

describe('Google', () => {
  const mockSignIn = idToken =>
    GoogleSignin.signIn.mockResolvedValue({
      type: 'success',
      data: { idToken, user: { name: 'Test Chef' } },
    });

  it('returns the token and the name', async () => {
    mockSignIn('token');

    expect(await requestCredential('google')).toEqual({
      provider: 'google',
      idToken: 'token',
      displayName: 'Test Chef',
    });
  });

  it("ends Google's session, so that the next sign-in shows the account chooser", async () => {
    mockSignIn('token');
    GoogleSignin.signOut.mockClear();

    await requestCredential('google');

    expect(GoogleSignin.signOut).toHaveBeenCalledTimes(1);
  });

  it('resolves to null when cancelled', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await requestCredential('google')).toBeNull();
  });

  it('names the setting when there is no token', async () => {
    mockSignIn(null);

    await expect(requestCredential('google')).rejects.toThrow('GOOGLE_WEB_CLIENT_ID');
  });
});
