export interface NumberRange {
  readonly min: number;
  readonly max: number;
}

const MEGABYTE = 1024 * 1024;

/** Inclusive ranges of logged and profile values, in metric units. */
export const VALUE_RANGES = {
  kcal: { min: 0, max: 5_000 },
  minutes: { min: 1, max: 1_440 },
  weightKg: { min: 30, max: 300 },
  waistCm: { min: 40, max: 200 },
  waterMl: { min: 50, max: 5_000 },
  stepCount: { min: 0, max: 100_000 },
  bpSys: { min: 60, max: 250 },
  bpDia: { min: 30, max: 150 },
  rating: { min: 1, max: 5 },
  heightCm: { min: 90, max: 250 },
  nutrientG: { min: 0, max: 1_000 },
  calciumMg: { min: 0, max: 10_000 },
  portionFactor: { min: 0, max: 4 },
  recipeServingCount: { min: 1, max: 50 },
} as const satisfies Record<string, NumberRange>;

/** Inclusive ranges of daily targets. */
export const TARGET_RANGES = {
  kcal: { min: 500, max: 6_000 },
  steps: VALUE_RANGES.stepCount,
  waterMl: { min: 250, max: 10_000 },
  sleepMin: { min: 60, max: 1_440 },
  weightGoalKg: VALUE_RANGES.weightKg,
  proteinG: { min: 1, max: 500 },
  fiberG: { min: 1, max: 200 },
  calciumMg: { min: 1, max: 5_000 },
} as const satisfies Record<string, NumberRange>;

export const LIMITS = {
  nameLength: 200,
  noteLength: 2_000,
  tagLength: 50,
  tagCount: 20,
  markdownLength: 10_000,
  journalBodyLength: 5_000,
  messageLength: 2_000,
  urlLength: 2_000,
  signInCodeLength: 8,
  alternativeCount: 3,
  planItemCount: 3_000,
  templateDayCount: 366,
  healthImportEntryCount: 1_000,
  rangeDayCount: 366,
  /** Days of logs and past plan items that a device receives and keeps. */
  historyDayCount: 90,
  futureToleranceMs: 5 * 60_000,
  jsonBodyBytes: MEGABYTE,
  planBodyBytes: 10 * MEGABYTE,
  socketFrameBytes: 16 * 1024,
  photoBytes: 10 * MEGABYTE,
  photoPixelCount: 50_000_000,
  /** A photo is scaled down until its longer edge has this length. */
  photoEdgePixelCount: 2_560,
} as const;
