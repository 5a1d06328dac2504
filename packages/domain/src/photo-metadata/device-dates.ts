/** No household scanner existed earlier, so such a date is a person's or an unset clock's. */
export const MIN_SCAN_YEAR = 1990;
/** The first year of a clock that counts from one of the usual epochs, in any time zone. */
export const EPOCH_YEAR_PATTERN = /^(?:(?:1899|1903|1969|1979)-12-3|19(?:00|04|70|80))/;
