import { Platform } from 'react-native';
import { checkMultiple, PERMISSIONS, requestMultiple } from 'react-native-permissions';
import { createPermissions } from './permissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const { ACCESS_FINE_LOCATION: FINE, ACCESS_COARSE_LOCATION: COARSE } = PERMISSIONS.ANDROID;

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  it.each([
    ['granted', 'granted'],
    ['denied', 'undetermined'],
    ['blocked', 'denied'],
    ['unavailable', 'undetermined'],
  ])('reports the system status %s as %s', async (systemStatus, expected) => {
    checkMultiple.mockResolvedValue({ [PERMISSIONS.IOS.CAMERA]: systemStatus });

    expect(await createPermissions().getStatus('camera')).toBe(expected);
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    checkMultiple.mockResolvedValue({ [FINE]: 'denied', [COARSE]: 'denied' });
    requestMultiple.mockReset().mockResolvedValue({ [FINE]: 'denied', [COARSE]: 'denied' });
  });

  it('grants the camera without a prompt', async () => {
    expect(await createPermissions().request('camera')).toBe('granted');
    expect(requestMultiple).not.toHaveBeenCalled();
  });

  it('accepts an approximate position', async () => {
    requestMultiple.mockResolvedValue({ [FINE]: 'blocked', [COARSE]: 'granted' });

    expect(await createPermissions().request('location')).toBe('granted');
  });

  it('reports location as undetermined before a request', async () => {
    expect(await createPermissions().getStatus('location')).toBe('undetermined');
  });

  it('remembers a refusal', async () => {
    const permissions = createPermissions();

    await permissions.request('location');

    expect(await permissions.getStatus('location')).toBe('denied');
  });

  it('notices a permission granted in Settings after a refusal', async () => {
    const permissions = createPermissions();
    await permissions.request('location');

    checkMultiple.mockResolvedValue({ [FINE]: 'granted', [COARSE]: 'granted' });

    expect(await permissions.getStatus('location')).toBe('granted');
  });
});
