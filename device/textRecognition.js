import { File } from "expo-file-system";

/** Reads the text in a picture from the app's cache, then deletes the picture. */
export async function readAndDiscard(uri) {
    try {
        return await require("@react-native-ml-kit/text-recognition").default.recognize(uri);
    } finally {
        const picture = new File(uri);
        if (picture.exists) picture.delete();
    }
}
