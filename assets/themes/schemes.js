import daylight from "./daylight.json";
import night from "./night.json";
import stadium from "./stadium.json";

// The scoreboard and the green of SNAP are the same under any sky.
export default {
    night: { ...stadium, ...night },
    daylight: { ...stadium, ...daylight },
};
