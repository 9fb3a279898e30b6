import schemes from "@/assets/themes/schemes";
import { LookContext, useLook } from "@/components/base/theme";

/** Dresses the other team in blue, since both teams may have a 7, a 12 and a 21. */
export default function TeamColors({ side, children }) {
    const look = useLook();
    const scheme = side === "theirs" ? `${look.scheme}Away` : look.scheme;
    return (
        <LookContext value={{ ...look, scheme, colors: schemes[scheme] }}>{children}</LookContext>
    );
}
