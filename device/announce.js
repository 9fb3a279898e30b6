import { AccessibilityInfo } from "react-native";

/** Has a screen reader say `words`. Unless they are queued, iOS cuts off what it was saying. */
export const announce = (words) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
