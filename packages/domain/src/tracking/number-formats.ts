import { MINUTES_PER_HOUR } from '../dates';

const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

export function roundNumber(value: number, fractionDigits: number): number {
  const scale = 10 ** fractionDigits;
  return Math.round(value * scale) / scale;
}

/** "1,708" or "70.5": grouped, with at most `fractionDigits` (0 to 3) decimals. */
export function formatNumber(value: number, fractionDigits = 0): string {
  // Intl rounds halves differently on iOS, Android and V8, so it receives a rounded value.
  return NUMBER_FORMAT.format(roundNumber(value, fractionDigits));
}

/** "45 min", "7 h" or "6 h 15 m". */
export function formatDuration(totalMinutes: number): string {
  const roundedMinutes = Math.round(totalMinutes);
  const hours = Math.floor(roundedMinutes / MINUTES_PER_HOUR);
  const minutes = roundedMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} m`;
}
