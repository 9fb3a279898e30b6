import Refusal from "./Refusal";

/** A refusal to start a game that a purchase would lift. Screens answer with the Upgrade sheet. */
export default class UpgradeNeeded extends Refusal {}
