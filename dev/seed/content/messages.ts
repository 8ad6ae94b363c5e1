import type { SenderRole } from '@sorrel/contracts';
import type { ClockTime } from '@sorrel/domain';

interface SampleMessage {
  daysAgo: number;
  time: ClockTime;
  role: SenderRole;
  text: string;
}

/** Oldest first. */
export const MESSAGES: SampleMessage[] = [
  {
    daysAgo: 89,
    time: '09:10',
    role: 'coach',
    text: 'Hi Marisol, I’m Elena, your coach. Your first four weeks are ready. Write whenever you have a question.',
  },
  { daysAgo: 89, time: '12:35', role: 'patient', text: 'Thank you! Shopping tonight.' },
  { daysAgo: 61, time: '17:20', role: 'patient', text: 'Is frozen salmon just as good?' },
  { daysAgo: 60, time: '08:45', role: 'provider', text: 'Yes. Thaw it in the fridge overnight.' },
  {
    daysAgo: 20,
    time: '10:15',
    role: 'coach',
    text: 'Your steps have climbed nicely since you started. How are your knees on the hills?',
  },
  { daysAgo: 20, time: '13:02', role: 'patient', text: 'Fine going up. I take it slowly down.' },
  { daysAgo: 1, time: '09:05', role: 'coach', text: 'Good morning! How did your walk feel?' },
  {
    daysAgo: 1,
    time: '09:48',
    role: 'patient',
    text: 'Really good! Could I have a more filling lunch? I get hungry by three.',
  },
  {
    daysAgo: 1,
    time: '11:42',
    role: 'provider',
    text: 'Try moving your snack to half past two for a few days. If that isn’t enough, I’ll change your lunches.',
  },
  { daysAgo: 1, time: '18:20', role: 'patient', text: 'That helped today. I’ll keep trying it.' },
];
