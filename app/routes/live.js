import GamePlayers from "../gamePlayers";
import Live from "../live";

export default { Live, GamePlayers };
