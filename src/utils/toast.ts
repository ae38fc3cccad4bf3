import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

interface ToastContent {
  title: string;
  body?: string;
  onPress?: () => void;
}

/** Shows a short notice, and announces it to screen readers, which the toast library does not do. */
export function showToast({ title, body, onPress }: ToastContent): void {
  Toast.show({
    type: 'info',
    text1: title,
    text2: body,
    onPress() {
      Toast.hide();
      onPress?.();
    },
  });
  AccessibilityInfo.announceForAccessibility(body ? `${title}. ${body}` : title);
}
