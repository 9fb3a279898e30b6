import { FREE_GAMES } from "@/rules/allowance";

import { RecordPicture, RosterPicture, ShortPicture, SnapPicture } from "./pictures";

export default [
    {
        Picture: RosterPicture,
        title: "Every player gets their plays",
        text: "Add your team and the league minimum. Type the roster, paste it, or scan the printed sheet.",
    },
    {
        Picture: SnapPicture,
        title: "Tap who is in, then SNAP",
        text: "One tap credits a play to everyone on the field. Tapped by mistake? Undo names the play before it takes it back.",
    },
    {
        Picture: ShortPicture,
        title: "See who is still short",
        text: "Needs Plays lists everyone below the minimum. Tap a name to send that player in. In bright sun, tap Day.",
    },
    {
        Picture: RecordPicture,
        title: "Prove it afterwards",
        text: `Export a PDF or CSV for the league, or pair with the other team's phone to check the count as you go. Your first ${FREE_GAMES} games are free.`,
    },
];
