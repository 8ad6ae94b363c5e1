export interface Mood {
  rating: number;
  name: 'veryLow' | 'low' | 'okay' | 'good' | 'great';
  /** A color pair that both the phone's and the portal's theme define. */
  tone: 'neutral' | 'sleep' | 'water' | 'food' | 'activity';
  /** An SVG path in the face's 24 × 24 view box. A closed path is filled. */
  mouthPath: string;
}

export const MOODS: readonly Mood[] = [
  { rating: 1, name: 'veryLow', tone: 'neutral', mouthPath: 'M8 17Q12 10.5 16 17Q12 15.6 8 17Z' },
  { rating: 2, name: 'low', tone: 'sleep', mouthPath: 'M8.5 16.3Q12 13 15.5 16.3' },
  { rating: 3, name: 'okay', tone: 'water', mouthPath: 'M8.5 15.2H15.5' },
  { rating: 4, name: 'good', tone: 'food', mouthPath: 'M8 14.2Q12 18.4 16 14.2' },
  {
    rating: 5,
    name: 'great',
    tone: 'activity',
    mouthPath: 'M7.8 13.6H16.2A4.2 4.2 0 0 1 7.8 13.6Z',
  },
];

export function getMood(rating: number): Mood {
  const mood = MOODS.find((candidate) => candidate.rating === rating);
  if (!mood) throw new RangeError(`rating must be an integer from 1 to 5, received ${rating}`);
  return mood;
}
