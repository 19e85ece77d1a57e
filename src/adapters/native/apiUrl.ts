import Config from 'react-native-config';

/** Returns `API_URL` from the build's .env file, or else `defaultApiUrl`. */
export function getApiUrl(defaultApiUrl: string | undefined): string {
  const apiUrl = Config.API_URL || defaultApiUrl;
  if (!apiUrl) {
    throw new Error('API_URL is not set. Set it in .env and rebuild the app.');
  }
  return apiUrl.replace(/\/+$/, '');
}
