import AddPlayers from "../addPlayers";
import CameraScan from "../cameraScan";
import ImportReview from "../importReview";
import LeagueWebsite from "../leagueWebsite";
import PastePlayers from "../pastePlayers";
import Screenshot from "../screenshot";
import TypePlayers from "../typePlayers";

export default {
    AddPlayers,
    TypePlayers,
    PastePlayers,
    CameraScan,
    Screenshot,
    LeagueWebsite,
    ImportReview,
};
