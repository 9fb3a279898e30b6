import { twoPhones } from "@/testing/pairedApps";

import { rosterMessage } from "./outgoing";

const PLAYERS = [
    { jersey: "7", firstName: "Zoë", lastName: "Łukasiewicz" },
    { jersey: "8", firstName: "Sam Okonkwo" },
    { jersey: "9", firstName: "Lee", lastName: "van der Berg" },
    { jersey: "10", firstName: "Bo" },
];

test("the wire holds no roster before the code is accepted, and never a surname or a reason", async () => {
    const phones = await twoPhones({ host: { team: { players: PLAYERS } } });
    const { host, guest, clock, network } = phones;
    const recorded = () => network.recording.map(({ text }) => text).join("");
    const playerId = host.players[2].id;
    await host.app.teams
        .getState()
        .saveLineup(host.teamId, null, { name: "Trick play", playerIds: [playerId] });
    await host.game().start();
    await host.snap();
    await host.game().setStatus({ playerId, status: "injured", reason: "Concussion" });

    const { address, code } = await phones.invite();
    await guest.pairing().join({ address, code: code === "0000" ? "0001" : "0000" });
    await clock.until(() => guest.pairing().problem);
    expect(recorded()).not.toMatch(/roster|Hawks|Eagles|Zoë|Avery/);
    const [advert] = network.adverts;
    expect(advert.txt).toEqual({ v: "1", ip: host.localNetwork.address });

    network.recording.length = 0;
    await guest.pairing().join({ address, code });
    await phones.synced();
    const firstTwo = network.recording.slice(0, 2).map(({ text }) => JSON.parse(text).type);
    expect(firstTwo).toEqual(["hello", "hello"]);

    await host.game().setStatus({ playerId, status: "absent", reason: "Dentist" });
    await host.game().addLateArrival({ jersey: "11", firstName: "Kit", lastName: "Fairweather" });
    await host.game().savePackage({ name: "Goal line", sides: ["ours"] });
    await host.game().end();
    await phones.synced();

    expect(recorded()).not.toMatch(/ukasiewicz|Okonkwo|Berg|Fairweather|Stone|Peña|Okafor/);
    expect(recorded()).not.toMatch(/Concussion|Dentist|injured|Trick play|Goal line/);
    expect(guest.game().game.rosters.theirs.players).toMatchObject([
        { firstName: "Zoë", lastName: "Ł." },
        { firstName: "Sam", lastName: "O." },
        { firstName: "Lee", lastName: "v.", status: "absent" },
        { firstName: "Bo", lastName: null },
        { firstName: "Kit", lastName: "F." },
    ]);
    await phones.close();
});

test.each([
    ["Okonkwo, Sam", null, "Sam"],
    ["Okonkwo,Sam", null, "Sam"],
    ["S.Okonkwo", null, "S."],
    ["Sam Okonkwo", "Jr.", "Sam"],
    ["Sam Okonkwo, Jr.", null, "Sam"],
    ["Sam Okonkwo", "Okonkwo", "Sam"],
    ["T.J.", "Okonkwo", "T.J."],
])("%j with the last name %j is sent without its surname", (firstName, lastName, sent) => {
    const { payload } = rosterMessage({
        rosters: { ours: { players: [{ firstName, lastName }] } },
    });
    expect(payload.players).toMatchObject([{ firstName: sent, lastName: "O." }]);
});
