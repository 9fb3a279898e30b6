import { readAndDiscard } from "@/device/textRecognition";
import { textOfScan } from "@/rules/roster/scan";

import useRosterReading from "./useRosterReading";

const WORDING = {
    failure: "The picture could not be read",
    noRoster:
        "No players were found. Try a closer, sharper picture with numbers and names in view.",
};

/** As `useRosterReading`, but `read(getPicture)` takes a source of a picture's address. */
export default function usePictureReading(teamId) {
    const { read, ...status } = useRosterReading(teamId, WORDING);
    const readPicture = (getPicture) =>
        read(async () => {
            const uri = await getPicture();
            return uri && textOfScan(await readAndDiscard(uri));
        });
    return { ...status, read: readPicture };
}
