export const TONES = [
  'accent',
  'food',
  'activity',
  'water',
  'sleep',
  'warning',
  'danger',
  'neutral',
] as const;

/** A color pair from tokens.css. Each tone is also a Mantine color name. */
export type Tone = (typeof TONES)[number];

interface ToneStyle {
  color: string;
  backgroundColor: string;
}

export function getToneStyle(tone: Tone): ToneStyle {
  return { color: `var(--color-${tone})`, backgroundColor: `var(--color-${tone}-muted)` };
}

export function getFilledToneStyle(tone: Tone): ToneStyle {
  return { color: 'var(--color-on-accent)', backgroundColor: `var(--color-${tone})` };
}
