// react-native-web ignores the browser's default font size, which is its nearest thing to a
// phone's text size setting.
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const useTextScale = () => scale;
