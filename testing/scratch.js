import { mkdtempSync } from "node:fs";
import path from "node:path";

/** A new empty folder, inside the one that scratchSetup.js made for this run. */
export const scratchFolder = () => mkdtempSync(process.env.SCRATCH_FOLDER + path.sep);

export const scratchFile = () => path.join(scratchFolder(), "test.db");
