import Button from "@/components/base/Button";
import Heading from "@/components/base/Heading";
import Icon from "@/components/base/Icon";
import ListRow from "@/components/base/ListRow";
import { detailOf, playTitle } from "@/rules/comparison/wording";
import { useGame } from "@/stores/hooks";

import STANDINGS from "./standings";
import useKeepCount from "./useKeepCount";

/** The differences that are not on show, and a way to keep the count on all that are `keepable`. */
export default function OtherDifferences({ differences, keepable, onChoose, onSettled }) {
    const game = useGame((state) => state.game);
    const keepCount = useKeepCount(onSettled);
    if (differences.length === 0) return null;

    return (
        <>
            <Heading>Other differences</Heading>
            {differences.map((difference) => {
                const { icon, tone, label } = STANDINGS[difference.standing];
                const title = playTitle(difference, game);
                return (
                    <ListRow
                        key={difference.key}
                        title={difference.standing === "open" ? title : `${title} · ${label}`}
                        detail={detailOf(difference, game)}
                        leading={<Icon name={icon} size={24} tone={tone} />}
                        onPress={() => onChoose(difference.key)}
                    />
                );
            })}
            {keepable.length > 1 && (
                <Button
                    label={`Keep my count on all ${keepable.length}`}
                    onPress={() => keepCount(keepable)}
                />
            )}
        </>
    );
}
