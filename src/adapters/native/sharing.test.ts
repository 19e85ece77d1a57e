import { Linking, Platform } from 'react-native';
import Share from 'react-native-share';
import { sharing } from './sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

beforeEach(() => {
  Share.open.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { dismissedAction: true };
  });
});

it('resolves when the sheet for a text is dismissed', async () => {
  await expect(sharing.shareText('Lemons')).resolves.toBeUndefined();
});

it('resolves when the sheet for a file is dismissed', async () => {
  await expect(sharing.shareFile('file:///logbook.csv', 'text/csv')).resolves.toBeUndefined();
});

it.each([
  ['ios', 'https://maps.apple.com/?daddr=-17.5,-149.57'],
  ['android', 'geo:-17.5,-149.57?q=-17.5,-149.57'],
])('opens the maps app of %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await sharing.openDirections({ lat: -17.5, lng: -149.57 });

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
