import AddPlayers from "./addPlayers";
import CameraScan from "./cameraScan";
import GamePlayers from "./gamePlayers";
import HelpArticle from "./helpArticle";
import ImportReview from "./importReview";
import LeagueWebsite from "./leagueWebsite";
import LineupForm from "./lineupForm";
import Lineups from "./lineups";
import Live from "./live";
import NewGame from "./newGame";
import Pairing from "./pairing";
import PastePlayers from "./pastePlayers";
import PlayLog from "./playLog";
import Review from "./review";
import Screenshot from "./screenshot";
import Suggestions from "./suggestions";
import Summary from "./summary";
import Tabs from "./Tabs";
import Team from "./team";
import TeamForm from "./teamForm";
import Tour from "./tour";
import TypePlayers from "./typePlayers";

/** Every route of the stack, by name. */
export default {
    Tabs,
    AddPlayers,
    CameraScan,
    GamePlayers,
    HelpArticle,
    ImportReview,
    LeagueWebsite,
    LineupForm,
    Lineups,
    Live,
    NewGame,
    Pairing,
    PastePlayers,
    PlayLog,
    Review,
    Screenshot,
    Suggestions,
    Summary,
    Team,
    TeamForm,
    Tour,
    TypePlayers,
};
