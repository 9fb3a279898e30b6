import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { explain } from "@/components/base/explain";
import useOneAtATime from "@/components/base/useOneAtATime";
import Refusal from "@/rules/Refusal";
import { hasPlayers, rowsToReview } from "@/rules/roster/review";

/**
 * Takes a roster from a slow source to the review. `read(getText)` runs one reading at a time;
 * `getText` resolves to the text, or to undefined if the user gave up. `failure` and `noRoster`
 * word the `problem` for a reading that breaks and for one that finds nobody.
 */
export default function useRosterReading(teamId, { failure, noRoster }) {
    const navigation = useNavigation();
    const [reading, setReading] = useState(false);
    const [problem, setProblem] = useState(null);

    function review(text) {
        if (text === undefined || !navigation.isFocused()) return;
        const rows = rowsToReview(text);
        if (!hasPlayers(rows)) throw new Refusal(noRoster);
        navigation.navigate("ImportReview", { teamId, rows });
    }

    const read = useOneAtATime(async (getText) => {
        setReading(true);
        setProblem(null);
        await getText()
            .then(review)
            .catch((error) => setProblem(explain(error, failure)));
        setReading(false);
    });

    return { read, reading, problem, clearProblem: () => setProblem(null) };
}
