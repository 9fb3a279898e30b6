// react-native-web's announceForAccessibility does nothing. Not every browser has ariaNotify.
export const announce = (words) => document.ariaNotify?.(words);
