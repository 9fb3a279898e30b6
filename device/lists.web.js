import { InteractionManager } from "react-native";

const WORK_SLICE_MS = 16;

// react-native-web draws a list's next rows when the browser is idle, and after a scroll Chromium
// may not say that it is, so the list ends early. With a deadline it uses a timer instead.
export const keepListsFilling = () => InteractionManager.setDeadline(WORK_SLICE_MS);
