import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../system';

const FEEDBACK_TYPES = {
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  selection: 'selection',
} as const;

export const haptics: Haptics = {
  playFeedback: type => trigger(FEEDBACK_TYPES[type]),
};
