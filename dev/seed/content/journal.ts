import type { StaffRole } from '@sorrel/contracts';
import type { SYMPTOM_TAGS } from '@sorrel/domain';

interface SampleJournalEntry {
  daysAgo: number;
  title: string;
  body: string;
  mood: number;
  tags: (typeof SYMPTOM_TAGS)[number][];
  comments?: { role: StaffRole; body: string }[];
}

export const JOURNAL_ENTRIES: SampleJournalEntry[] = [
  {
    daysAgo: 89,
    title: 'Day one',
    body: 'Not sure what to write here. I’m tired of being tired, so I’m giving this a real try.',
    mood: 3,
    tags: ['Fatigue', 'Hot flashes'],
    comments: [{ role: 'coach', body: 'Welcome, Marisol. A line or two is plenty.' }],
  },
  {
    daysAgo: 80,
    title: 'Changed the sheets at 3 AM',
    body: 'Woke up soaked twice. At work I lost a word in the middle of a sentence and felt awful about it.',
    mood: 1,
    tags: ['Night sweats', 'Poor sleep', 'Brain fog'],
    comments: [
      { role: 'coach', body: 'That sounds exhausting. Skip today’s workout if you need to.' },
      {
        role: 'provider',
        body: 'Please keep tagging these nights. We’ll go through them together at your next visit.',
      },
    ],
  },
  {
    daysAgo: 68,
    title: 'Soup for the week',
    body: 'Made the lentil soup and froze half. Lunch is so much easier when it’s already decided.',
    mood: 4,
    tags: [],
  },
  {
    daysAgo: 55,
    title: 'Stiff knees',
    body: 'The first ten minutes of the day are creaky. Better once I’m moving.',
    mood: 3,
    tags: ['Joint aches'],
    comments: [{ role: 'coach', body: 'Try a higher chair for the sit to stands this week.' }],
  },
  {
    daysAgo: 37,
    title: 'Back from my daughter’s',
    body: 'Didn’t log a thing for four days, but we walked everywhere.\n\nI did notice that both nights with red wine were bad ones.',
    mood: 5,
    tags: ['Night sweats'],
  },
  {
    daysAgo: 24,
    title: 'Short fuse',
    body: 'Snapped at everyone over nothing. Went around the block and apologized afterward.',
    mood: 2,
    tags: ['Mood swings', 'Headache'],
  },
  {
    daysAgo: 12,
    title: 'Finding my rhythm',
    body: 'A slow start, but stretching helped. I moved up to the heavier band.',
    mood: 3,
    tags: ['Brain fog', 'Fatigue'],
    comments: [{ role: 'coach', body: 'The heavier band already! Well done.' }],
  },
  {
    daysAgo: 6,
    title: 'Lunch with my sister',
    body: 'We laughed all afternoon. She says I seem more like myself.',
    mood: 5,
    tags: [],
  },
  {
    daysAgo: 3,
    title: 'Restless night',
    body: 'Too warm to settle, and tired by lunch. I kept the evening simple.',
    mood: 2,
    tags: ['Hot flashes', 'Poor sleep'],
    comments: [
      {
        role: 'provider',
        body: 'Thank you for noting it. Message me if you have more nights like this one.',
      },
    ],
  },
  {
    daysAgo: 1,
    title: 'A calmer morning',
    body: 'Woke up once, then slept until six. A walk before work cleared my head.',
    mood: 4,
    tags: ['Night sweats'],
  },
];
