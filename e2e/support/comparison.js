import { scratchFile } from "@/testing/scratch";
import { saveGameWithSlips } from "@/testing/slips";

import { openWithDatabase } from "./seed";

/** Opens the host's phone of a paired game with these slips. The other phone is away. */
export async function openAfterPairedPlay(page, slips, options) {
    const file = scratchFile();
    await saveGameWithSlips(file, slips, options);
    await openWithDatabase(page, file);
}
