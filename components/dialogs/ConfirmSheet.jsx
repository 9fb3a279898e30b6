import Label from "@/components/base/Label";

import Sheet from "./Sheet";
import SheetButton from "./SheetButton";

export default function ConfirmSheet({
    title,
    message,
    confirmLabel,
    cancelLabel = "Cancel",
    danger,
    onAnswer,
    onClose,
}) {
    function answer(agreed) {
        onClose();
        onAnswer(agreed);
    }

    return (
        <Sheet
            title={title}
            onClose={() => answer(false)}
            actions={
                <>
                    <SheetButton label={cancelLabel} onPress={() => answer(false)} />
                    <SheetButton
                        label={confirmLabel}
                        kind={danger ? "danger" : "go"}
                        onPress={() => answer(true)}
                    />
                </>
            }
        >
            {message ? <Label>{message}</Label> : null}
        </Sheet>
    );
}
