import { wipePhone } from "@/testing/nativeSqlite";

import { connect } from "./sqlite";

test("a connection outlives an earlier one that Android collects", async () => {
    wipePhone();
    const earlier = await connect();
    const later = await connect();
    earlier.nativeDatabase.release();
    expect(await later.getFirstAsync("SELECT 1 AS alive")).toEqual({ alive: 1 });
    await later.closeAsync();
});
