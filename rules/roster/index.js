export { parseRoster } from "./parseRoster";
