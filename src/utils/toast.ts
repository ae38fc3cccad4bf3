import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastContent {
  title: string;
  body?: string;
  tone?: 'info' | 'success' | 'warning';
  /** Opens what the toast is about. */
  onPress?: () => void;
}

export function getToastLabel({ title, body }: ToastContent): string {
  return body ? `${title}. ${body}` : title;
}

export function announceToast(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(getToastLabel(content));
}

/** Shows a short notice, and announces it to screen readers, which the toast library does not do. */
export function showToast(content: ToastContent): void {
  Toast.show({ type: 'info', props: content });
  announceToast(content);
}

export function hideToast(): void {
  Toast.hide();
}
