import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { HapticsService } from '@/services/platform';

const FEEDBACK_TYPES = { success: NotificationFeedbackType.Success, warning: NotificationFeedbackType.Warning };

export const hapticsService: HapticsService = {
  playFeedback(type) {
    notificationAsync(FEEDBACK_TYPES[type]).catch(console.error);
  },
};
