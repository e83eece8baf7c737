import { AccessibilityInfo } from 'react-native';
import { type MessageOptions, showMessage } from 'react-native-flash-message';

export type NoticeType = 'success' | 'info' | 'warning' | 'danger';

type NoticeOptions = Pick<MessageOptions, 'description' | 'duration' | 'onPress'>;

/** Shows a flash message at the top of the screen and announces it to screen readers. */
export function showNotice(type: NoticeType, message: string, options?: NoticeOptions): void {
  showMessage({ type, message, ...options });
  AccessibilityInfo.announceForAccessibility(message);
}
