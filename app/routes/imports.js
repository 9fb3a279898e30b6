import AddPlayers from "../addPlayers";
import ImportReview from "../importReview";
import PastePlayers from "../pastePlayers";
import TypePlayers from "../typePlayers";

export default { AddPlayers, TypePlayers, PastePlayers, ImportReview };
