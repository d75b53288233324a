import {trigger} from 'react-native-haptic-feedback';
import type {Haptics} from '../../shared/platform';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactLight',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const haptics: Haptics = {
  trigger: effect => trigger(FEEDBACK_TYPES[effect]),
};
