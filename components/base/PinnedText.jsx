import { LookContext, useLook } from "./theme";

const LARGEST_SCALE = 1.4;

/** Limits the size of text that does not scroll, so that it leaves room for the text that does. */
export default function PinnedText({ children }) {
    const look = useLook();
    const textScale = Math.min(look.textScale, LARGEST_SCALE);
    return <LookContext value={{ ...look, textScale }}>{children}</LookContext>;
}
