import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

export const counted = (count, noun) => `${count} ${noun}${count === 1 ? "" : "s"}`;

export const quarterName = (quarter) => (quarter > 4 ? "OT" : `Q${quarter}`);

export const STATUS_NAMES = { available: "Available", absent: "Absent", injured: "Injured" };

/** The day that a moment falls on by this device's clock, as stored: "2027-09-11". */
export const calendarDay = (moment) => format(moment, "yyyy-MM-dd");

/** A stored date such as 2027-09-11, as "Sep 11, 2027". */
export const dateName = (isoDate) => format(parseISO(isoDate), "MMM d, yyyy");

/** A time in milliseconds on this device's clock, as "2:05:09 PM". */
export const timeOfDay = (at) => format(at, "h:mm:ss a");
