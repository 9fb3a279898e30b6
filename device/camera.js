import { Camera } from "expo-camera";

export { CameraView } from "expo-camera";

/** Both resolve to whether the app may use the camera. Only the first can show a prompt. */
export const askForCamera = async () => (await Camera.requestCameraPermissionsAsync()).granted;

export const mayUseCamera = async () => (await Camera.getCameraPermissionsAsync()).granted;
