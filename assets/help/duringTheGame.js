export default [
    {
        title: "Count the plays",
        icon: "football",
        steps: [
            "Tap the number of each player on the field. A check and an outline mean on field.",
            "Tap **SNAP** once for each play. Everyone on the field gets the play, and stays on.",
            "Between plays, tap the players who come off and go on.",
        ],
        notes: [
            "The app counts the plays that you tap. Your league's rules decide whether a kick or a penalty counts.",
            "With too many players on the field you get a warning, and **SNAP** still works.",
            "Every tap is saved at once. If the phone dies, open the app again and carry on.",
            "In bright sun, tap **Day** for light colors.",
        ],
    },
    {
        title: "See who needs plays",
        icon: "alert-outline",
        steps: [
            "Watch **Still short** on the scoreboard. The corner of a short player's tile shows the plays still needed.",
            "Pull up **Needs Plays** for the whole list, most needed first. A tablet on its side always shows it.",
            "Tap a player in the list to put them on the field, then tap the tile of whoever comes off.",
        ],
        notes: [
            "Tap **Qtr** to set the quarter. The third and fourth show you who is still short, and offer to put them on.",
        ],
    },
    {
        title: "Undo a snap",
        icon: "undo-variant",
        steps: [
            "Tap **Undo**. It names the last counted play, with its players.",
            "Tap a reason such as **Penalty**, type your own, or give none.",
            "Tap **Remove play**, or **Keep play** if it is not the one you meant.",
        ],
        notes: [
            "The play no longer counts, but stays in the record as **Recalled**. Its number is not used again.",
            "A play that you added earlier in the game is skipped until its turn. Recall it from the **Log**.",
            "Undo again to go further back. The players on the field do not change.",
        ],
    },
    {
        title: "Correct an earlier play",
        icon: "playlist-edit",
        steps: [
            "During the game, tap **Log**.",
            "Tap the play.",
            "Choose **Correct players** or **Recall play**. For a play recalled by mistake, choose **Count again**.",
        ],
        notes: [
            "Forgot to tap? **Add missed play** gives it the next number, and notes where it came.",
            "After the game, tap **Reopen** on its summary first. That does not use a free game.",
            "Every correction is kept in the record and printed in the exports.",
        ],
    },
    {
        title: "Injuries and late arrivals",
        icon: "medical-bag",
        steps: [
            "During the game, tap **Players**.",
            "Tap the player, and choose **Injured** or **Absent** with a reason. Choose **Available** for one who is back.",
            "For someone who is not on the list, tap **Add late arrival**.",
        ],
        notes: [
            "A player who is out keeps the plays so far, and no longer counts as short. The record says when they left.",
            "**Players** is also where you fix a number, a name or this game's minimum.",
        ],
    },
];
