import { Fragment } from "react";

import SECTIONS from "@/assets/help/articles";
import Heading from "@/components/base/Heading";
import ListRow from "@/components/base/ListRow";
import Screen from "@/components/base/Screen";
import { useDialogs } from "@/components/dialogs/hooks";
import UpgradeSheet from "@/components/upgrade/UpgradeSheet";

export default function Help({ navigation }) {
    const { openSheet } = useDialogs();
    return (
        <Screen isTab title="Help">
            <ListRow
                icon="play-circle-outline"
                title="Replay tour"
                onPress={() => navigation.navigate("Tour")}
            />
            <ListRow
                icon="lightbulb-on-outline"
                title="Suggestions"
                onPress={() => navigation.navigate("Suggestions")}
            />
            <ListRow
                icon="star-outline"
                title="Upgrade or restore purchases"
                onPress={() => openSheet(UpgradeSheet)}
            />
            {SECTIONS.map(({ heading, articles }) => (
                <Fragment key={heading}>
                    <Heading>{heading}</Heading>
                    {articles.map((article) => (
                        <ListRow
                            key={article.title}
                            icon={article.icon}
                            title={article.title}
                            onPress={() => navigation.navigate("HelpArticle", { article })}
                        />
                    ))}
                </Fragment>
            ))}
        </Screen>
    );
}
