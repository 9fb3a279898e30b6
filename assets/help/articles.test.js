import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import SECTIONS from "./articles";

const screenCode = ["app", "components", "rules"]
    .map((folder) => path.join(__dirname, "../..", folder))
    .flatMap((folder) =>
        readdirSync(folder, { recursive: true }).map((file) => path.join(folder, file)),
    )
    .filter((file) => /(?<!\.test)\.jsx?$/.test(file))
    .map((file) => readFileSync(file, "utf8"))
    .join("\n");

const isOnAScreen = (words) => new RegExp(`(["\`>]|\\n +)${words}["\`<\\n .:]`).test(screenCode);

test.each(SECTIONS.flatMap(({ articles }) => articles))(
    "every name in bold in “$title” is still on a screen",
    ({ steps = [], notes }) => {
        const names = [...[...steps, ...notes].join().matchAll(/\*\*(.+?)\*\*/g)].map(
            ([, name]) => name,
        );
        expect(names).not.toEqual([]);
        expect(names.filter((name) => !isOnAScreen(name))).toEqual([]);
    },
);
