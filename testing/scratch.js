import { mkdirSync, mkdtempSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const SCRATCH = path.join(tmpdir(), "play-counter-tests");

/** A new empty folder under the system temporary folder. */
export function scratchFolder() {
    mkdirSync(SCRATCH, { recursive: true });
    return mkdtempSync(SCRATCH + path.sep);
}

export const scratchFile = (name = "test.db") => path.join(scratchFolder(), name);
