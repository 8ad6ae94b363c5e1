export interface Clock {
  getNow: () => Date;
  /** The device's current IANA time zone. */
  getTimeZone: () => string;
}
