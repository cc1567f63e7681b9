// Lets the hand feel how an action ended. A device that cannot vibrate stays silent.
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

const notify = (type) => notificationAsync(type).catch(() => {});

export const confirmByTouch = () => notify(NotificationFeedbackType.Success);
export const refuseByTouch = () => notify(NotificationFeedbackType.Error);
