import { itemContentSchema, type Intensity, type ItemContent } from '@sorrel/contracts';

interface SampleExercise {
  title: string;
  exerciseType: string;
  durationMin: number;
  intensity: Intensity;
  instructions: string[];
}

const SAFETY_NOTE = 'Stop if you feel pain, dizziness or unusual shortness of breath.';

function createExercise({ instructions, ...fields }: SampleExercise): ItemContent {
  const list = instructions.map((instruction, index) => `${index + 1}. ${instruction}`).join('\n');
  const bodyMd = `${list}\n\n${SAFETY_NOTE}`;
  return itemContentSchema.parse({ ...fields, kind: 'exercise', slot: 'any', order: 0, bodyMd });
}

export const EXERCISES = {
  bands: createExercise({
    title: 'Band basics',
    exerciseType: 'Strength',
    durationMin: 25,
    intensity: 'moderate',
    instructions: [
      'March in place for 3 minutes to warm up.',
      '**Seated row:** 2 sets of 12, squeezing your shoulder blades together.',
      '**Side steps** with the band above your knees: 2 sets of 10 each way.',
      '**Chest press:** 2 sets of 12. Rest for a minute between sets.',
    ],
  }),
  walk: createExercise({
    title: 'Brisk walk',
    exerciseType: 'Cardio',
    durationMin: 30,
    intensity: 'moderate',
    instructions: [
      'Start with 5 easy minutes.',
      'Walk for 20 minutes at a pace where you can talk but not sing.',
      'Slow down for the last 5 minutes, then stretch your calves.',
    ],
  }),
  legs: createExercise({
    title: 'Legs and balance',
    exerciseType: 'Strength',
    durationMin: 20,
    intensity: 'moderate',
    instructions: [
      '**Sit to stand** from a firm chair: 3 sets of 10.',
      '**Heel raises** at the kitchen counter: 2 sets of 15.',
      '**Stand on one leg** for 30 seconds a side, with a hand near the counter. Repeat 3 times.',
    ],
  }),
  bike: createExercise({
    title: 'Easy bike ride',
    exerciseType: 'Cardio',
    durationMin: 40,
    intensity: 'low',
    instructions: [
      'Choose a flat route, or a stationary bike on light resistance.',
      'Keep a pace that lets you chat, and take a drink every 10 minutes.',
    ],
  }),
  hills: createExercise({
    title: 'Hill intervals',
    exerciseType: 'Cardio',
    durationMin: 25,
    intensity: 'high',
    instructions: [
      'Walk on level ground for 5 minutes.',
      'Walk uphill fast for 1 minute, then stroll back down for 2. Repeat 5 times.',
      'Finish with 5 easy minutes.',
    ],
  }),
  yoga: createExercise({
    title: 'Gentle yoga',
    exerciseType: 'Flexibility',
    durationMin: 25,
    intensity: 'low',
    instructions: [
      'Move between **cat and cow** for 10 slow breaths.',
      'Hold a **low lunge** for 5 breaths a side, then rest in **child’s pose**. Repeat 3 times.',
      'Finish with your **legs up the wall** for 5 minutes.',
    ],
  }),
};
