export const PRODUCTS = {
    pro: {
        name: "Pro",
        icon: "infinity",
        gives: "Start as many games as you like. Paired mode is not included.",
    },
    paired: {
        name: "Paired mode",
        icon: "cellphone-link",
        gives: "Check your count against the other team's phone. Only Pro adds games.",
    },
};

/** What the sheet says after each outcome of a purchase or a restore. */
export const OUTCOMES = {
    success: { icon: "check-circle", message: "Purchase complete. Thank you!" },
    cancel: { message: "Purchase cancelled. Nothing has changed." },
    pending: {
        icon: "clock-outline",
        message: "Your purchase is waiting for approval. It unlocks once the store confirms it.",
    },
    failure: { problem: true, message: "The purchase failed. Nothing has changed. Try again." },
    restored: { icon: "check-circle", message: "Your purchases are restored." },
    nothingToRestore: { message: "The store has no purchases to restore." },
    unreachable: {
        problem: true,
        message: "The store could not be reached. Check your connection and try again.",
    },
};
