import ListRow from "@/components/base/ListRow";
import Note from "@/components/base/Note";
import Screen from "@/components/base/Screen";

const SOURCES = [
    {
        route: "TypePlayers",
        icon: "keyboard-outline",
        title: "Type",
        detail: "One player after another",
    },
    {
        route: "PastePlayers",
        icon: "content-paste",
        title: "Paste",
        detail: "From a message, a spreadsheet or a team app",
    },
    {
        route: "CameraScan",
        icon: "camera-outline",
        title: "Camera scan",
        detail: "Photograph a printed roster",
    },
    {
        route: "Screenshot",
        icon: "image-outline",
        title: "Screenshot",
        detail: "Read a picture from your photos",
    },
    {
        route: "LeagueWebsite",
        icon: "web",
        title: "League website",
        detail: "Open the team's page and capture it",
    },
];

export default function AddPlayers({ navigation, route: { params } }) {
    return (
        <Screen title="Add players">
            {SOURCES.map(({ route, ...source }) => (
                <ListRow
                    key={route}
                    aria-label={source.title}
                    accessibilityHint={source.detail}
                    onPress={() => navigation.navigate(route, params)}
                    {...source}
                />
            ))}
            <Note>You review every player before anything is saved.</Note>
        </Screen>
    );
}
