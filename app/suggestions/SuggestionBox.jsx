import { useEffect, useRef } from "react";

import Button from "@/components/base/Button";
import EmptyState from "@/components/base/EmptyState";
import IconButton from "@/components/base/IconButton";
import Screen from "@/components/base/Screen";
import { useDialogs, useNotify } from "@/components/dialogs/hooks";
import NetInfo from "@/device/netInfo";
import { hasText } from "@/rules/suggestions";
import { useSuggestions } from "@/stores/hooks";

import PostProblem from "./PostProblem";
import PostSheet from "./PostSheet";
import SuggestionList from "./SuggestionList";

export default function SuggestionBox() {
    const load = useSuggestions((state) => state.load);
    const posting = useSuggestions((state) => state.posting);
    const hasDraft = useSuggestions((state) => hasText(state.draft));
    const { openSheet } = useDialogs();
    const notify = useNotify();
    const list = useRef(null);
    const offline = NetInfo.useNetInfo().isConnected === false;

    useEffect(() => {
        if (!offline) load();
    }, [offline, load]);

    function onPosted() {
        notify("Your suggestion is posted. Thank you!");
        list.current?.scrollToOffset({ offset: 0 });
    }

    const writeLabel = hasDraft ? "Finish your draft" : "Suggest an idea";
    return (
        <Screen
            title="Suggestions"
            subtitle="Most votes first"
            scrolls={offline}
            actions={!offline && <IconButton icon="refresh" label="Refresh" onPress={load} />}
            footer={
                <>
                    <PostProblem />
                    <Button
                        kind="go"
                        icon="pencil-outline"
                        label={posting ? "Posting…" : writeLabel}
                        disabled={posting}
                        onPress={() => openSheet(PostSheet, { onPosted })}
                    />
                </>
            }
        >
            {offline ? (
                <EmptyState
                    icon="wifi-off"
                    title="Suggestions need a connection."
                    message="You can write an idea now and post it later. The rest of the app works offline."
                />
            ) : (
                <SuggestionList ref={list} />
            )}
        </Screen>
    );
}
