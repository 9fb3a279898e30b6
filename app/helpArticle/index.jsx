import { StyleSheet, View } from "react-native";

import layout from "@/assets/styles/layout";
import Heading from "@/components/base/Heading";
import Label from "@/components/base/Label";
import Panel from "@/components/base/Panel";
import Screen from "@/components/base/Screen";

const SIZE = 17;

function Paragraph({ text, style }) {
    return (
        <Label size={SIZE} style={style}>
            {text.split("**").map((part, index) => (
                <Label key={index} kind={index % 2 === 1 ? "strong" : "body"} size={SIZE}>
                    {part}
                </Label>
            ))}
        </Label>
    );
}

export default function HelpArticle({ route }) {
    const { title, steps, notes } = route.params.article;
    return (
        <Screen title={title}>
            {steps && (
                <Panel style={styles.steps}>
                    {steps.map((step, index) => (
                        <View key={step} style={styles.step}>
                            <Label
                                kind="jersey"
                                size={22}
                                maxScale={2}
                                tone="jersey"
                                style={styles.number}
                            >
                                {index + 1}
                            </Label>
                            <Paragraph text={step} style={layout.fill} />
                        </View>
                    ))}
                </Panel>
            )}
            {steps && <Heading>Good to know</Heading>}
            {notes.map((note) => (
                <Paragraph key={note} text={note} />
            ))}
        </Screen>
    );
}

const styles = StyleSheet.create({
    steps: { gap: 14 },
    step: { flexDirection: "row", gap: 10 },
    number: { minWidth: 14 },
});
