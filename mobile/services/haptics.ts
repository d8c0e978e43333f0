import * as Haptics from 'expo-haptics';

// Some phones have no motor, and the action stands without the feeling.
const ignore = (): void => undefined;

export const hapticTick = (): void => void Haptics.selectionAsync().catch(ignore);

export const hapticSuccess = (): void =>
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore);
