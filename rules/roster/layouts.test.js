import { includedPlayers } from "@/testing/rosters";
import { inventPlayers } from "@/testing/testApp";

import { parseRoster } from "./parseRoster";

const SAM_AND_LEE = ["12 Sam Jones", "7 Lee Park"];
const THREE = [...SAM_AND_LEE, "44 Bo Diaz"];

test.each([
    // As coaches type them
    ["#12 Sam Jones\n#7 Lee Park"],
    ["12-Sam Jones-QB\n7-Lee Park-WR/CB"],
    ["12) Sam Jones\n7: Lee Park"],
    ["No. 12 Sam Jones\nJersey 7 – Lee Park"],
    ["• Sam Jones (12)\n• Lee Park (#7)"],
    ["- Sam Jones - 12\n- Lee Park = 7"],
    ["🏈 12 Sam Jones ⭐\n🏈 7 Lee Park"],
    ["１２\u3000Sam Jones\n７ Lee\u00a0Park\u200b"],
    ["Sam Jones……12\nLee Park ...... 7"],
    ["12 Sam Jones, 7 Lee Park"],
    ["Sam Jones #12; Lee Park #7"],
    ["Sam Jones 12, Lee Park 7"],
    ["Offense: 12 Sam Jones, 7 Lee Park"],
    ["Starters: #12 Sam Jones and #7 Lee Park"],
    ["QB 12 Sam Jones\nRB: Lee Park 7"],
    ["12 Sam Jones Left Tackle\n7 Lee Park Outside Linebacker"],
    ["12 Sam Jones Middle Linebacker\n7 Lee Park Split End"],
    ['12 Sam "Sammy" Jones\n7 Lee (Flash) Park (C)'],
    ["12 Jones, Sam\n7 Park, Lee"],
    ["Jones, Sam 12\nPark, Lee #7"],
    ["Jones, Sam, 12\nPark, Lee, 7"],
    ["1. Sam Jones #12\n2. Lee Park #7"],
    ["1) 12 Sam Jones\n2) 7 Lee Park"],
    ["1. Sam Jones - 12\n2. Lee Park - 7"],
    ["12 Sam Jones - mom Dana (555) 010-0142\n7 Lee Park, Dad: Joe Park 555.010.0119"],
    ["12 Sam Jones 5th grade 82 lbs\nLee Park, age 10, 4'11\", 7"],
    ["Sam Jones 3/9/2016 12\nLee Park July 21, 2016 7"],
    ["Sam Jones sam@home.example 12\nLee Park +1 555 010 0119 7"],
    ["12 Sam Jones 5 82\n7 Lee Park 6 90"],
    ["12 Sam Jones 5 Oak Ridge\n7 Lee Park 5 Maple Grove"],
    ["Practice Tue 5:30 pm at Field 2\n12 Sam Jones\n7 Lee Park\nBring 2 water bottles\nWeek 3"],
    ["12 Sam Jones\n7 Lee Park\nCoaches:\n1 Dana Reyes\n2 Joe Park"],
    ["Head Coach Dana Reyes 1\n12 Sam Jones\n7 Lee Park\nJoe Park (Coach) 99\nTotal 2"],
    // Spreadsheets and exports
    ["Name,#\n<b>Sam</b>&nbsp;Jones,'12\nLee Park,7.00"],
    ["12,Sam,Jones\n7,Lee,Park"],
    ["12.0\tSam Jones\n7.0\tLee Park"],
    ["Sam\tJones\t12\tQB\nLee\tPark\t7\tC"],
    ["Hawks\tSam Jones\t12\nHawks\tLee Park\t7"],
    ["Name,Child's Name,Jersey\nDana Jones,Sam Jones,12\nJoe Park,Lee Park,7"],
    ["First,Last,Player First,Player Last,#\nDana,Wu,Sam,Jones,12\nJoe,Park,Lee,Park,7"],
    ["Player Name,Last Name,#\nSam,Jones,12\nLee,Park,7"],
    ["Player First Name,Last Name,#\nSam,Jones,12\nLee,Park,7"],
    ["Player,First,Last,#\nP-0412,Sam,Jones,12\nP-0413,Lee,Park,7"],
    ["#,Name,Last Name\n12,Sam Jones,Jones\n7,Lee Park,Park"],
    ["#,Player,First Name\n12,Sam Jones,Sam\n7,Lee Park,Lee"],
    ["Name,Jersey,Jersey Number\nSam Jones,10,12\nLee Park,14,7"],
    ['sep=;\nName;No.\n"Jones, Sam";12\n"Park, Lee";7'],
    ["Name,Number\nJones, Sam,12\nPark, Lee,7"],
    ["Last,First,Age,Uniform #\nJones,Sam,10,12\nPark,Lee,11,7"],
    ["last_name,first_name,jersey_number\nJones,Sam,12\nPark,Lee,7"],
    ["#,Player,No.\n1,Sam Jones,12\n2,Lee Park,7"],
    ["Player,Jersey Size,Jersey No,Wt\nSam Jones,10,12,82\nLee Park,14,7,90"],
    [
        "Parent First Name,Player First Name,Player Last Name,Jersey\nDana,Sam,Jones,12\nJoe,Lee,Park,7",
    ],
    ['Name,Notes,Jersey\nSam Jones,"Inhaler\n2 puffs",12\nLee Park,,7'],
    ["Nombre;Apellido;Edad;Número\nSam;Jones;10;12\nLee;Park;11;7"],
    ["Kid's name,Grade,What is your jersey number?\nSam Jones,5,12\nLee Park,6,7"],
    [
        "| # | Name | Age |\n|--:|------|-----|\n| 12 | **Sam Jones** | 10 |\n| 7 | [Lee Park](/p/81) | 9 |",
    ],
    ["Grade Name Jersey\n5 Sam Jones 12\n6 Lee Park 7"],
    ["NAME          AGE   NO.   WT\nSam Jones     10    12    82\nLee Park      11    7     90"],
    ["No. Player Name Pos. Ht. Wt. Yr.\n12 Sam Jones QB 5-10 150 Jr.\n7 Lee Park DE 6-1 185 So."],
    ["#\tName\t#\tName\n12\tSam Jones\t7\tLee Park"],
    ["#\tPlayer Name\t#\tName\n12\tSam Jones\t7\tLee Park"],
    // Web pages and team apps
    ["12\nSam Jones\n7\nLee Park"],
    ["12\n7\nSam Jones\nLee Park"],
    ["#12\nSam\nJones\nQB\n#7\nLee\nPark\nRB"],
    ["SJ\nSam Jones, #12\nLP\nLee Park, #7"],
    ["Sam Jones\n#12 • Quarterback\nView profile\nLee Park\n#7 • Center\nView profile"],
    ["Name: Sam Jones\nAge: 10\nNumber: 12\n\nName: Lee Park\nAge: 11\nNumber: 7"],
    ["Name\nGrade\nJersey\nSam Jones\n5\n12\nLee Park\n6\n7"],
    ["Hawks 21\nEagles 14\n#\tName\tPos\n12\tSam Jones\tQB\n7\tLee Park\tRB\n10 Great Drills"],
    ["Hawks 21\nSam Jones\n#12\nLee Park\n#7"],
])("%j", (text) => {
    expect(includedPlayers(text)).toEqual(SAM_AND_LEE);
});

test.each([
    ["Sam Jones 5 12\nLee Park 6 7\nBo Diaz 5 44"],
    ["5\tSam Jones\t12\n6\tLee Park\t7\n5\tBo Diaz\t44"],
    ["Sam Jones,82,12\nLee Park,110,7\nBo Diaz,95,44"],
    ["1 Sam Jones 12\n2 Lee Park 7\n3 Bo Diaz 44"],
    ["Hawks\n12\nSam Jones\n7\nLee Park\n44\nBo Diaz"],
    ["Sam Jones\n12\nLee Park\n7\nBo Diaz\n44\nDonate"],
    ["12\nSam Jones\nQB\n5\n82\n7\nLee Park\nRB\n6\n90\n44\nBo Diaz\nOL\n5\n128"],
    ["12 Sam Jones QB 5    7 Lee Park RB 6\n44 Bo Diaz OL 5"],
    ["12 Sam Jones    7 Lee Park\n44 Bo Diaz    Coach Dana Reyes"],
])("%j", (text) => {
    expect(includedPlayers(text)).toEqual(THREE);
});

test.each([
    ["12\tJuan\tGarcia Lopez\n7\tJuan\tPerez Diaz\n9\tLee\tPark", "12 Juan Garcia Lopez"],
    ["12 Jones, Mary Kate\n7 Jones, John Paul\n9 Park, Lee", "12 Mary Kate Jones"],
])("a name that two players share is not taken for the team's: %j", (text, player) => {
    expect(includedPlayers(text)[0]).toBe(player);
});

test.each([
    ["one team, with the name in two columns", () => "Hawks", ","],
    ["two teams", (row) => (row < 4 ? "Hawks" : "Eagles"), " "],
])("a first column of team names is dropped: %s", (_, teamOf, withinName) => {
    const players = inventPlayers(8);
    const lines = players.map(
        ({ jersey, firstName, lastName }, row) =>
            `${teamOf(row)},${firstName}${withinName}${lastName},${jersey}`,
    );
    expect(parseRoster(lines.join("\n"))).toMatchObject(
        players.map((player) => ({ ...player, include: true })),
    );
});

test("a suffix is kept beside a school year", () => {
    expect(includedPlayers("12 Sam Jones Jr. Sr.\n7 Lee Park So.")).toEqual([
        "12 Sam Jones Jr.",
        "7 Lee Park",
    ]);
});

test.each([
    ["12 JUAN DE LA CRUZ", "JUAN", "DE LA CRUZ"],
    ["12 de la Cruz, Juan Carlos", "Juan Carlos", "de la Cruz"],
    ["12 Jones Jr., Sam", "Sam", "Jones Jr."],
    ["12 Sam Jones, Jr.", "Sam", "Jones Jr."],
    ["12 Al", "Al", ""],
    ["12,Al,Ng", "Al", "Ng"],
    ["12 Ng, Al", "Al", "Ng"],
    ["12 Al Ng NG/DT AL", "Al", "Ng"],
    ["12 Sam NG", "Sam", ""],
    ["12 SAM NG", "SAM", "NG"],
    ["12 Sam T", "Sam", "T"],
    ["12 Sam J.", "Sam", "J."],
    ["12 Junior Alvarez", "Junior", "Alvarez"],
    ["12 August Miller", "August", "Miller"],
    ["12 Miller, August", "August", "Miller"],
    ["12,Jordan,Page", "Jordan", "Page"],
    ["12 Sam Weeks", "Sam", "Weeks"],
    ["12 Jordan Page", "Jordan", "Page"],
    ["12 Jonas Süß", "Jonas", "Süß"],
    ["12 Ka'imi St. John", "Ka'imi", "St. John"],
    ["12 Nguyễn Văn An", "Nguyễn", "Văn An"],
    ["12 Иван Петров", "Иван", "Петров"],
    ["محمد علي 12", "محمد", "علي"],
    ["12 अर्जुन शर्मा", "अर्जुन", "शर्मा"],
    ["12，李明", "李明", ""],
    ["First,Last,#\nMary Kate,Center,12", "Mary Kate", "Center"],
])("the name in %j", (text, firstName, lastName) => {
    expect(parseRoster(text)).toMatchObject([{ jersey: "12", firstName, lastName, include: true }]);
});

test.each([
    ["12,Jones,Sam", { firstName: "Sam", lastName: "Jones" }],
    ["Jones Jr.\tSam\t12", { firstName: "Sam", lastName: "Jones Jr." }],
    ["12;de la Cruz;Juan Carlos", { firstName: "Juan Carlos", lastName: "de la Cruz" }],
    ["12 Sam Jones", undefined],
    ["12 Jones, Sam", undefined],
    ["#,First,Last\n12,Sam,Jones", undefined],
    ["No. First Last\n12  Sam  Jones", undefined],
])("only name columns with no heading have another reading: %j", (text, swapped) => {
    expect(parseRoster(text).map((row) => row.swapped)).toEqual([swapped]);
});

describe("a line that cannot be read with confidence is kept, with include off", () => {
    test.each([
        ["Name,Grade\nKai Tanaka,5", []],
        ["#,Name\n#DIV/0!,Kai Tanaka\n3.00E+00,Bo Diaz", []],
        ["Name Age Weight\nKai Tanaka 10 82", []],
        ["Kai Tanaka 5\nSam Jones 6\nLee Park 5", []],
        ["Kai Tanaka 82\nSam Jones 110\nLee Park 95", []],
        ["Kai Tanaka 5 82\nSam Jones 6 90\nLee Park 5 77", []],
        ["1. Kai Tanaka\n2. Sam Jones\n3. Lee Park\n4. Bo Diaz", []],
        ["Big Hawks\n12\nKai Tanaka\n7\nLee Park", []],
        ["1. Sam Jones #12\n2. Lee Park #7\n3. Kai Tanaka", SAM_AND_LEE],
        ["1. Kai Tanaka\n2. Sam Jones #12", ["12 Sam Jones"]],
        ["12 Sam Jones 5\n7 Lee Park 6\nKai Tanaka 5", SAM_AND_LEE],
        ["12\tSam Jones\t5\n\tKai Tanaka\t5\n\tBo Diaz\t6", ["12 Sam Jones"]],
        ["#,Name,Grade\n12,Sam Jones,5\nTBD,Kai Tanaka,5\n7,Lee Park,6", SAM_AND_LEE],
        ["12 Sam Jones\n7 Lee Park\n1234 Kai Tanaka", SAM_AND_LEE],
        ["12 Sam Jones\n7 Lee Park\n1O Kai Tanaka", SAM_AND_LEE],
        ["12 Sam Jones\n7 Lee Park\n21/44 Kai Tanaka", SAM_AND_LEE],
        ["12 Sam Jones\n7 Lee Park\nKai Tanaka 555-0142", SAM_AND_LEE],
        ["12 Sam Jones     Kai Tanaka\n7 Lee Park     44 Bo Diaz", THREE],
        ["12 Sam Jones     7 Lee Park\nKai Tanaka     44 Bo Diaz", SAM_AND_LEE],
        ["12 Sam Jones, Kai Tanaka, 7 Lee Park", SAM_AND_LEE],
        ["12\nSam Jones\nKai Tanaka\n7\nLee Park", SAM_AND_LEE],
        ["12\nSam Jones\n7\nLee Park\nKai Tanaka\n44\nBo Diaz", THREE],
    ])("%j", (text, players) => {
        expect(includedPlayers(text)).toEqual(players);
        const leftOut = parseRoster(text).filter(({ include }) => !include);
        expect(leftOut.map((row) => `${row.firstName} ${row.lastName}`)).toContainEqual(
            expect.stringContaining("Kai Tanaka"),
        );
    });
});
