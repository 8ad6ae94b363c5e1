/** The tags that the journal editor offers. An entry stores and shows a tag as this text. */
export const SYMPTOM_TAGS = [
  'Hot flashes',
  'Night sweats',
  'Poor sleep',
  'Fatigue',
  'Brain fog',
  'Mood swings',
  'Anxiety',
  'Joint aches',
  'Headache',
  'Palpitations',
  'Bloating',
  'Vaginal dryness',
  'Low libido',
  'Bladder changes',
  'Bleeding or spotting',
] as const;
