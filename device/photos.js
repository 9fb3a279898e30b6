import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from "expo-image-picker";
import { Platform } from "react-native";

/** Resolves to whether the app may open the photos. Android's picker needs no permission. */
export const askForPhotos = async () =>
    Platform.OS !== "ios" || (await requestMediaLibraryPermissionsAsync()).granted;

/** Resolves to the address of the app's own copy of a picture, or undefined on Cancel. */
export async function pickPicture() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ["images"], quality: 1 });
    return assets?.[0].uri;
}
