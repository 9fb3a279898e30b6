import afterTheGame from "./afterTheGame";
import beforeTheGame from "./beforeTheGame";
import duringTheGame from "./duringTheGame";
import pairedMode from "./pairedMode";

// Words between ** are a screen's own. They are shown in bold, and a test finds each in the app.
export default [
    { heading: "Before the game", articles: beforeTheGame },
    { heading: "During the game", articles: duringTheGame },
    { heading: "Paired mode", articles: pairedMode },
    { heading: "Records, price and privacy", articles: afterTheGame },
];
