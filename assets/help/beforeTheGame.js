export default [
    {
        title: "Set up a team",
        icon: "account-group",
        steps: [
            "On **Teams**, tap **Add team**.",
            "Enter the **Team name**, and the **Minimum plays** that your league requires.",
            "Change **Players per side** if your league does not play 11 a side.",
            "Tap **Save team**.",
        ],
        notes: [
            "To change a team, open it and tap **Edit**. Games already started stay as they were.",
            "Tap a player on the **Roster** to fix a number or name, or to remove them. A player with game records is archived, and stays in those games.",
        ],
    },
    {
        title: "Add or import players",
        icon: "account-multiple-plus",
        steps: [
            "Open your team and tap **Add players**.",
            "Choose **Type**, **Paste**, **Camera scan**, **Screenshot** or **League website**.",
            "Check every row on **Review players**. Tap a row to fix it, or untick it to leave it out.",
            "Save the ticked players. Nothing is saved before this.",
        ],
        notes: [
            "A row that could not be read for certain starts unticked, with the reason. Tick it if it is a player.",
            "Two players cannot share a number. Both rows are flagged until you fix or untick one.",
            "If a list without headings has last names first, tap **Swap first and last names**.",
            "For a scan, lay the sheet flat in good light and fill the frame. The text is read on this device.",
            "Only a league website needs the internet. If its roster is not picked up, take a screenshot of it and import that.",
        ],
    },
    {
        title: "Save and use lineups",
        icon: "strategy",
        steps: [
            "Open your team, tap **Lineups**, then **New lineup**.",
            "Name it, tick its players and tap **Save lineup**.",
            "In a game, tap the lineup's name beside **Package**. Its players replace everyone on the field.",
        ],
        notes: [
            "Tapped the wrong lineup? **Previous** brings the last field back.",
            "**Package** lists every lineup, and has **Save this field** and **Clear the field**.",
            "A lineup skips anyone absent or injured, and tells you who.",
        ],
    },
    {
        title: "Start a game",
        icon: "whistle",
        steps: [
            "Open your team and tap **New Game**.",
            "Enter the **Opponent**. Check the date and this game's **Minimum plays**.",
            "Tap anyone who is not playing, choose **Absent** or **Injured**, and give a reason.",
            "Tap **Start**.",
        ],
        notes: [
            "Absent and injured players are left out of every count. The record lists them with their reason.",
            "If another game is still live, you are asked first. **Resume** goes back to it, and **Start anyway** keeps both live.",
        ],
    },
];
