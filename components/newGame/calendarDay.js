import { format } from "date-fns/format";

/** The day that a moment falls on by this device's clock. UTC's is tomorrow at an evening kickoff. */
export const calendarDay = (moment) => format(moment, "yyyy-MM-dd");
