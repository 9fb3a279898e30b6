import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import layout from "@/assets/styles/layout";
import Button from "@/components/base/Button";
import IconButton from "@/components/base/IconButton";
import Panel from "@/components/base/Panel";
import Screen, { screenContent } from "@/components/base/Screen";
import ReadButton from "@/components/imports/ReadButton";
import useRosterReading from "@/components/imports/useRosterReading";
import { onBackButton } from "@/device/backButton";
import { WebPage } from "@/device/webPage";
import { mayLoad } from "@/rules/roster/webPages";

import AddressBar from "./AddressBar";
import usePageText from "./usePageText";

const WORDING = {
    failure: "The page could not be read",
    noRoster:
        "No roster was found on this page. Go to the team's roster, or use a screenshot of it.",
};
const NOT_LOADED =
    "The page did not load. Check the address and your connection, or use a screenshot of the roster.";
// The web view hands a link outside this list to another app without asking, so `mayLoad` decides.
const EVERY_ORIGIN = ["*"];

export default function PageReader({ title, teamId }) {
    const navigation = useNavigation();
    const page = useRef(null);
    const { askForText, onMessage } = usePageText(page);
    const { read, reading, problem, clearProblem } = useRosterReading(teamId, WORDING);
    const [visit, setVisit] = useState({ count: 0 });
    const [place, setPlace] = useState({});
    const [failure, setFailure] = useState(null);

    const isFocused = useIsFocused();
    useEffect(
        () =>
            isFocused && place.canGoBack ? onBackButton(() => page.current.goBack()) : undefined,
        [isFocused, place.canGoBack],
    );

    function open(uri) {
        setVisit({ uri, count: visit.count + 1 });
        setPlace({ loading: true });
        setFailure(null);
        clearProblem();
    }

    function moved({ url, loading, canGoBack }) {
        setPlace({ url, loading, canGoBack });
        if (url !== place.url) clearProblem();
        // Android reports a page's start after its error.
        setFailure((failed) => (failed?.url === url ? failed : null));
    }

    function fail({ nativeEvent: { url } }) {
        setFailure({ url });
        setPlace((last) => ({ ...last, loading: false }));
    }

    const trouble = failure ? NOT_LOADED : problem;
    return (
        <Screen
            title={title}
            subtitle="Go to the team's roster, then tap Capture."
            scrolls={false}
            actions={
                <>
                    {place.loading ? <ActivityIndicator aria-label="Loading the page" /> : null}
                    {place.canGoBack ? (
                        <IconButton
                            icon="arrow-u-left-top"
                            label="Previous page"
                            onPress={() => page.current.goBack()}
                        />
                    ) : null}
                </>
            }
            footer={
                <>
                    <ReadButton
                        label="Capture"
                        disabled={!visit.uri || Boolean(failure)}
                        reading={reading}
                        problem={trouble}
                        onPress={() => read(askForText)}
                    />
                    {trouble ? (
                        <Button
                            label="Use a screenshot"
                            onPress={() => navigation.navigate("Screenshot", { teamId })}
                        />
                    ) : null}
                </>
            }
        >
            <View style={[screenContent, layout.fill, styles.content]}>
                <AddressBar onOpen={open} />
                {visit.uri ? (
                    <Panel style={styles.page}>
                        <WebPage
                            key={visit.count}
                            ref={page}
                            testID="league-page"
                            source={{ uri: visit.uri }}
                            incognito
                            mediaCapturePermissionGrantType="deny"
                            originWhitelist={EVERY_ORIGIN}
                            onShouldStartLoadWithRequest={({ url }) => mayLoad(url)}
                            onOpenWindow={({ nativeEvent: { targetUrl } }) =>
                                /^http/i.test(targetUrl) && open(targetUrl)
                            }
                            onNavigationStateChange={moved}
                            onMessage={onMessage}
                            onError={fail}
                            onRenderProcessGone={fail}
                            onContentProcessDidTerminate={fail}
                            renderError={() => <View />}
                        />
                    </Panel>
                ) : null}
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { paddingBottom: 0 },
    page: { flex: 1, gap: 0, padding: 0, overflow: "hidden" },
});
