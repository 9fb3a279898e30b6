import Button from "@/components/base/Button";
import EmptyState from "@/components/base/EmptyState";
import Screen from "@/components/base/Screen";
import { canReadPages } from "@/device/webPage";

import PageReader from "./PageReader";

const TITLE = "League website";

export default function LeagueWebsite({ navigation, route: { params } }) {
    if (canReadPages) return <PageReader title={TITLE} teamId={params.teamId} />;
    return (
        <Screen
            title={TITLE}
            footer={
                <Button
                    label="Paste"
                    kind="go"
                    icon="content-paste"
                    onPress={() => navigation.replace("PastePlayers", params)}
                />
            }
        >
            <EmptyState
                icon="web-off"
                title="Copy the page, then paste it"
                message="A browser cannot read another site. Open the roster in a new tab, select all and copy. Menus and footers can come along."
            />
        </Screen>
    );
}
