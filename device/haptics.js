import * as Haptics from "expo-haptics";

// A device without a motor rejects. No haptic is the only signal, so nothing is lost.
const ignore = () => {};

export const tick = () => Haptics.selectionAsync().catch(ignore);

export const thump = () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy).catch(ignore);

export const warn = () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(ignore);
