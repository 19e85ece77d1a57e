import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin, isErrorWithCode } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import Config from 'react-native-config';
import type { SocialCredential, SocialProvider, SocialSignIn } from '../system';

async function requestAppleCredential(): Promise<SocialCredential | null> {
  try {
    const { identityToken, nonce, authorizationCode, fullName } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      // Apple omits the name unless FULL_NAME is the first scope.
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
    });
    if (!identityToken) {
      throw new Error('Sign in with Apple returned no identityToken.');
    }
    const displayName = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
    return {
      provider: 'apple',
      idToken: identityToken,
      nonce,
      authorizationCode: authorizationCode ?? undefined,
      displayName: displayName || undefined,
    };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === appleAuth.Error.CANCELED) {
      return null;
    }
    throw error;
  }
}

async function requestGoogleCredential(): Promise<SocialCredential | null> {
  GoogleSignin.configure({
    webClientId: Config.GOOGLE_WEB_CLIENT_ID,
    iosClientId: Config.GOOGLE_IOS_CLIENT_ID,
  });
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') {
    return null;
  }
  // The ID token stays valid. A session left open would skip the account chooser next time.
  await GoogleSignin.signOut();

  const { idToken, user } = response.data;
  if (!idToken) {
    throw new Error('Google Sign-In returned no idToken. Check GOOGLE_WEB_CLIENT_ID.');
  }
  return { provider: 'google', idToken, displayName: user.name ?? undefined };
}

function listProviders(): SocialProvider[] {
  if (Platform.OS === 'android') {
    return Config.GOOGLE_WEB_CLIENT_ID ? ['google'] : [];
  }
  const hasGoogleClients = Config.GOOGLE_WEB_CLIENT_ID && Config.GOOGLE_IOS_CLIENT_ID;
  return hasGoogleClients ? ['apple', 'google'] : ['apple'];
}

export function createSocialSignIn(): SocialSignIn {
  return {
    providers: listProviders(),
    requestCredential: provider =>
      provider === 'apple' ? requestAppleCredential() : requestGoogleCredential(),
  };
}
