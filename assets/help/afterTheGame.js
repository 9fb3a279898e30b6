export default [
    {
        title: "End a game and export it",
        icon: "file-check-outline",
        steps: [
            "Tap **End**. You are told who is still short before you confirm.",
            "Check the totals on the **Game Summary**.",
            "Export a PDF to print or send, or a CSV for a spreadsheet, and choose where to share it.",
        ],
        notes: [
            "Both files give each player's total and play numbers, the game's total, and every recalled play with its reason.",
            "For a past game, open your team and tap **Games**.",
            "**Lock** makes the record final. A locked game can be exported, but never reopened.",
        ],
    },
    {
        title: "Free games and upgrades",
        icon: "ticket-outline",
        notes: [
            "Your first 3 games are free with every feature, paired mode included. A game counts once, when it first starts. **New Game** shows how many are left.",
            "After that, **Pro** lets you start as many games as you like. **Paired mode** is a separate unlock, so a paired game needs both.",
            "A game that has started is never interrupted. You can always open, correct and export it.",
            "Purchases work offline for 7 days. Open the app with a connection in the week before a game.",
            "On a new phone, tap **Upgrade or restore purchases** in Help, then **Restore purchases**.",
        ],
    },
    {
        title: "Your data and privacy",
        icon: "shield-lock-outline",
        notes: [
            "Teams, rosters and games are kept on this device. There is no account and no sign-in. Deleting the app deletes them, so export the games that you need. An iPhone's or iPad's own backup includes them.",
            "In a paired game, the other phone gets your team's name and minimum, each player's number, first name and last initial, who is playing, and your count with any reasons for recalled plays. Surnames and reasons for an absence or injury are never sent. The link is not encrypted.",
            "**Suggestions** contacts the suggestion box only when you open it. It sends what you post, your votes, and a random number that stands for this install. Everyone can read a post.",
            "Scans and screenshots are read on this device by Google's ML Kit. It sends Google its own usage figures, with details and identifiers of the device, but not your pictures or their text.",
        ],
    },
];
