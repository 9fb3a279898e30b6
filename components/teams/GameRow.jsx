import { useNavigation } from "@react-navigation/native";

import ListRow from "@/components/base/ListRow";
import { dateName } from "@/rules/wording";

const STATES = {
    live: { word: "Live", icon: "play-circle-outline", screen: "Live" },
    ended: { word: "Ended", icon: "flag-checkered", screen: "Summary" },
    locked: { word: "Locked", icon: "lock-outline", screen: "Summary" },
};

export default function GameRow({ game: { id, opponent, date, state, paired } }) {
    const navigation = useNavigation();
    const { word, icon, screen } = STATES[state];
    return (
        <ListRow
            icon={icon}
            title={`vs ${opponent}`}
            detail={[dateName(date), word, paired && "Paired"].filter(Boolean).join(" · ")}
            onPress={() => navigation.navigate(screen, { gameId: id })}
        />
    );
}
