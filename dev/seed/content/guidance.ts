import { itemContentSchema, type ItemContent } from '@sorrel/contracts';

function createTip(title: string, bodyMd: string): ItemContent {
  return itemContentSchema.parse({ kind: 'tip', slot: 'any', order: 0, title, bodyMd });
}

function createMotivation(title: string): ItemContent {
  return itemContentSchema.parse({ kind: 'motivation', slot: 'any', order: 0, title });
}

export const TIPS = [
  createTip('Keep a water bottle in sight', 'Fill it at breakfast and again after lunch.'),
  createTip('Try decaf after midday', 'Afternoon caffeine can still be with you at bedtime.'),
  createTip('Cool room, light layers', 'A fan and thin covers can make night sweats easier.'),
  createTip('Slow breathing before bed', 'Breathe in for 4 and out for 6, for five minutes.'),
  createTip('Step into morning daylight', 'Ten minutes outside helps set your body clock.'),
  createTip('Make time for a friend', 'Invite someone along on today’s exercise, or call.'),
  createTip('Shop once for the week', 'Check next week’s shopping list against your pantry.'),
  createTip('Notice your triggers', 'After a hot flash, note in your journal what came before.'),
  createTip('Stand up every hour', 'A lap of the room loosens stiff joints and adds steps.'),
  createTip('Eat one meal without a screen', 'It’s easier to notice when you’ve had enough.'),
  createTip('Keep a steady wake time', 'Get up at the same hour, even after a restless night.'),
  createTip('Swap the evening drink', 'Try sparkling water with lime, and see how you sleep.'),
  createTip('Stroll after dinner', 'Ten easy minutes is plenty.'),
  createTip('Write tomorrow’s list tonight', 'On paper, it’s less likely to wake you at 3 AM.'),
];

export const MOTIVATIONS = [
  'A new week needs only one small start.',
  'Strength builds quietly, one ordinary day at a time.',
  'Small things count. Go at the pace that feels right today.',
  'A rough night doesn’t undo your progress.',
  'Looking after yourself is time well spent.',
  'Do one thing today just because you enjoy it.',
  'Rest is part of the plan, too.',
  'You know your body best. Tell us what’s working.',
  'Most days is enough. It doesn’t have to be every day.',
  'Ten minutes is a real workout when ten is what you have.',
  'Speak to yourself the way you would to a good friend.',
  'Notice one thing that feels easier than it did last week.',
  'A meal shared with people you love is good for you.',
  'You don’t have to figure this out alone.',
].map(createMotivation);
