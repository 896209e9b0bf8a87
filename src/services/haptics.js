import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

export const haptics = { success: () => notificationAsync(NotificationFeedbackType.Success) };
