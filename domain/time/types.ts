/** An ISO instant in UTC, such as `2027-03-27T08:00:00.000Z`. */
export type Instant = string;

/** A calendar day in Bratislava, `YYYY-MM-DD`. Days compare as strings. */
export type Day = string;

/** A time on Bratislava's wall clock, `HH:mm`. `24:00` ends a day. */
export type TimeOfDay = string;
