import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import type { LabelledAction } from '../types/display';

const VISIBLE_MS = 4000;
const VISIBLE_WITH_ACTION_MS = 8000;

export function showToast(
  type: 'success' | 'error',
  message: string,
  action?: LabelledAction
): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type,
    text1: message,
    props: { action },
    visibilityTime: action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS,
  });
}
