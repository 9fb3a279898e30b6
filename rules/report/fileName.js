// Two names of four-byte letters still fit the 255 bytes that a file name may take.
const MOST_LETTERS = 28;

function slug(name) {
    const words = name.replace(/['’]/g, "").match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
    return [...words.join("-")].slice(0, MOST_LETTERS).join("").replace(/-$/, "");
}

/** Such as "Hawks-vs-Eagles-2027-09-11". Only letters and digits of the names get in. */
export const fileStem = ({ team, opponent, date }) =>
    `${slug(team) || "Team"}-vs-${slug(opponent) || "Opponent"}-${date}`;
