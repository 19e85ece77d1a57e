import { Linking, Platform } from 'react-native';
import Share from 'react-native-share';
import type { Sharing } from '../system';

export const sharing: Sharing = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  async shareFile(uri, mimeType) {
    await Share.open({ url: uri, type: mimeType, failOnCancel: false });
  },

  async openDirections({ lat, lng }) {
    const position = `${lat},${lng}`;
    await Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${position}`
        : `geo:${position}?q=${position}`,
    );
  },
};
