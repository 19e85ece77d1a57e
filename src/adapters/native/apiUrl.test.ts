import Config from 'react-native-config';
import { getApiUrl } from './apiUrl';

jest.mock('react-native-config', () => ({}));

it('prefers API_URL to the default, without a trailing slash', () => {
  Config.API_URL = 'https://api.example.com/';

  expect(getApiUrl('http://10.0.2.2:4100')).toBe('https://api.example.com');
});

it('uses the default when API_URL is empty', () => {
  Config.API_URL = '';

  expect(getApiUrl('http://10.0.2.2:4100')).toBe('http://10.0.2.2:4100');
});

it('names the setting when there is no address', () => {
  Config.API_URL = undefined;

  expect(() => getApiUrl(undefined)).toThrow('API_URL is not set');
});
