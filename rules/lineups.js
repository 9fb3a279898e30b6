import Refusal from "./Refusal";

/** "Punt" and "punt" would be two chips that nobody could tell apart in a hurry. */
export function requireFreeName(lineups, { id, name }) {
    const twin = lineups.find(
        (other) => other.name.toLowerCase() === name.toLowerCase() && other.id !== id,
    );
    if (twin) throw new Refusal(`There is already a lineup named ${twin.name}.`, { field: "name" });
}
