import { useState } from "react";

import { usePairing } from "@/stores/hooks";

import CodeForm from "./CodeForm";
import NearbyHosts from "./NearbyHosts";

/** `chosen` is a nearby host's `{ name, address }`, or has an empty address to be typed. */
export default function Joining({ startAlone }) {
    const search = usePairing((state) => state.search);
    const [chosen, setChosen] = useState(null);

    async function backToList() {
        setChosen(null);
        await search();
    }

    if (!chosen) return <NearbyHosts startAlone={startAlone} onChoose={setChosen} />;
    return <CodeForm {...chosen} onCancel={backToList} />;
}
