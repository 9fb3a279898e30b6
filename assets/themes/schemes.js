import daylight from "./daylight.json";
import daylightAway from "./daylightAway.json";
import night from "./night.json";
import nightAway from "./nightAway.json";
import stadium from "./stadium.json";

// The scoreboard and the green of SNAP are the same under any sky. "Away" is the other team's blue.
export default {
    night: { ...stadium, ...night },
    daylight: { ...stadium, ...daylight },
    nightAway: { ...stadium, ...night, ...nightAway },
    daylightAway: { ...stadium, ...daylight, ...daylightAway },
};
