import { useState } from "react";
import { SectionList, View } from "react-native";

import layout from "@/assets/styles/layout";
import Button from "@/components/base/Button";
import Heading from "@/components/base/Heading";
import Note from "@/components/base/Note";
import { screenContent } from "@/components/base/Screen";
import { useDialogs } from "@/components/dialogs/hooks";
import { playerValues } from "@/components/roster/PlayerFields";
import PlayerSheet from "@/components/roster/PlayerSheet";
import { includedRows, isGuess, isOnTeam, swapNames } from "@/rules/roster/review";
import { counted } from "@/rules/wording";

import ReviewRow from "./ReviewRow";

// A web page brings its menus and footers along. More such lines than this start folded away.
const FEW_LINES = 8;

export default function RowList({ rows, players, flags, onChange }) {
    const { openSheet } = useDialogs();
    const found = rows.filter((row) => row.wasIncluded);
    const guesses = rows.filter((row) => !row.wasIncluded && isGuess(row));
    const others = rows.filter((row) => !row.wasIncluded && !isGuess(row));
    const [unfolded, setUnfolded] = useState(others.length <= FEW_LINES || found.length === 0);
    const saved = includedRows(rows).filter((row) => isOnTeam(row, players));
    const swappable = rows.filter((row) => row.swapped && row.jersey);
    const unticked = guesses.filter((row) => !row.include);

    const sections = [
        {
            key: "found",
            count: found.length,
            title: `${counted(found.length, "player")} found`,
            data: found,
            action: saved.length > 0 && {
                label: `Untick ${saved.length} already on the team`,
                onPress: () => onChange(saved, { include: false }),
            },
        },
        {
            key: "guesses",
            count: guesses.length,
            title: `${guesses.length} to check`,
            data: guesses,
            action: unticked.length > 1 && {
                label: `Tick these ${unticked.length}`,
                onPress: () => onChange(unticked, { include: true }),
            },
        },
        {
            key: "others",
            count: others.length,
            title: counted(others.length, "other line"),
            data: unfolded ? others : includedRows(others),
            action: others.length > FEW_LINES && {
                label: unfolded ? "Hide other lines" : "Show other lines",
                onPress: () => setUnfolded(!unfolded),
            },
        },
    ];

    function edit(row) {
        openSheet(PlayerSheet, {
            title: "Edit row",
            saveLabel: "Done",
            player: row,
            note: row.source && `Read from: ${row.source}`,
            onSave: (player) =>
                onChange([row], { ...playerValues(player), include: true, swapped: undefined }),
        });
    }

    return (
        <SectionList
            sections={sections.filter(({ count }) => count > 0)}
            keyExtractor={({ id }) => String(id)}
            initialNumToRender={30}
            stickySectionHeadersEnabled={false}
            contentContainerStyle={[screenContent, layout.stack]}
            ListHeaderComponent={
                <View style={layout.stack}>
                    {found.length === 0 && (
                        <Note>No line was clearly a player. Tick or fix the rows that are.</Note>
                    )}
                    {swappable.length > 0 && (
                        <>
                            <Note>The name columns have no headings. Are last names first?</Note>
                            <Button
                                icon="swap-horizontal"
                                label="Swap first and last names"
                                onPress={() => onChange(swappable, swapNames)}
                            />
                        </>
                    )}
                </View>
            }
            renderSectionHeader={({ section: { title, action } }) => (
                <View style={layout.stack}>
                    <Heading>{title}</Heading>
                    {action && <Button {...action} />}
                </View>
            )}
            renderItem={({ item }) => (
                <ReviewRow
                    row={item}
                    flag={flags.get(item)}
                    onToggle={() => onChange([item], { include: !item.include })}
                    onEdit={() => edit(item)}
                />
            )}
        />
    );
}
