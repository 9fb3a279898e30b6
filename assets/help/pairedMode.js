export default [
    {
        title: "Pair with the other team",
        icon: "cellphone-link",
        steps: [
            "Put both phones on the same Wi-Fi. No internet is needed.",
            "On each phone, turn on **Paired game** in **New Game**, and tap **Start**.",
            "One phone taps **Host** and shows a 4-digit code.",
            "The other taps **Join**, picks the team, enters the code and taps **Pair**.",
            "For each play, mark both **Our roster** and **Their roster**, then tap **SNAP** once.",
        ],
        notes: [
            "Each phone keeps its own count of both teams, with the other team in blue. The other phone can never change yours.",
            "Is the other team late? Tap **Start without pairing**, and later tap **Not paired** in the game.",
            "If you see **Disconnected**, keep counting. The phones catch up when they reconnect.",
        ],
    },
    {
        title: "Pair without field Wi-Fi",
        icon: "access-point",
        steps: [
            "One phone turns on its hotspot in Settings.",
            "The other phone connects to that hotspot, and taps **Host**.",
            "The phone with the hotspot taps **Join**.",
        ],
        notes: [
            "If the host is not listed, tap **Type the address** and copy the address from the host's screen.",
            "An iPhone asks to use the local network. If you said no, turn on Local Network for Play Counter in Settings.",
        ],
    },
    {
        title: "When the counts differ",
        icon: "scale-unbalanced",
        steps: [
            "A banner names the first play that differs. You can keep counting.",
            "At a break, tap the banner. **Review** shows **Your count** beside **Their count**.",
            "Agree with the other team on what happened.",
            "Whoever was wrong taps the fix offered, such as **Correct my play**, **Recall my play** or **Add the play I missed**.",
        ],
        notes: [
            "A fix changes only your own phone. Both banners clear once the counts agree.",
            "Missed a substitution, or looked away for a drive? Review offers to fix all of those plays at once.",
            "If you cannot agree, tap **Keep my count**. Your banner clears, and the summary still says that the counts differed.",
        ],
    },
];
