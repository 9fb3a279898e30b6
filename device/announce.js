import { AccessibilityInfo } from "react-native";

/** Has a screen reader say `words`. */
export const announce = (words) => AccessibilityInfo.announceForAccessibility(words);
