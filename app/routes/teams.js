import LineupForm from "../lineupForm";
import Lineups from "../lineups";
import NewGame from "../newGame";
import Team from "../team";
import TeamForm from "../teamForm";

export default { TeamForm, Team, Lineups, LineupForm, NewGame };
