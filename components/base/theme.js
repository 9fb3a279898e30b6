import { createContext, use } from "react";

import schemes from "@/assets/themes/schemes";

export const LookContext = createContext({ scheme: "night", colors: schemes.night, textScale: 1 });

/** `{ scheme, colors, textScale }` */
export const useLook = () => use(LookContext);

/** Turns `(colors) => styles` into a hook. Each scheme's styles are built once. */
export function schemeStyles(build) {
    const built = {};
    const stylesOf = (scheme) => (built[scheme] ??= build(schemes[scheme]));
    return function useStyles() {
        return stylesOf(useLook().scheme);
    };
}
