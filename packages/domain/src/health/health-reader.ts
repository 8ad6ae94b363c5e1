import type { HealthType } from '@sorrel/contracts';

/** `start` is inclusive and `end` is exclusive. */
export interface TimeInterval {
  start: Date;
  end: Date;
}

export interface SleepInterval extends TimeInterval {
  stage: 'asleep' | 'in_bed';
}

export interface HealthSample {
  /** The health store's id, which is stable across reads. */
  id: string;
  at: Date;
}

export interface WeightSample extends HealthSample {
  weightKg: number;
}

export interface WaterSample extends HealthSample {
  ml: number;
}

export interface WorkoutSample extends HealthSample {
  /** The store's identifier, such as `CoreTraining` or `STRENGTH_TRAINING`; null if unspecified. */
  activityType: string | null;
  minutes: number;
  kcal: number | null;
}

export type DailyTotalType = Extract<HealthType, 'steps' | 'active_energy'>;

/** Reads a device's health store. Values are metric and not rounded. */
export interface HealthReader {
  /** The store's own aggregate, which de-duplicates sources: steps or kcal, and 0 without data. */
  readDailyTotal: (type: DailyTotalType, day: TimeInterval) => Promise<number>;
  readWeightSamples: (interval: TimeInterval) => Promise<WeightSample[]>;
  readWaterSamples: (interval: TimeInterval) => Promise<WaterSample[]>;
  readWorkoutSamples: (interval: TimeInterval) => Promise<WorkoutSample[]>;
  /** Intervals of different sources may overlap. Awake intervals are omitted. */
  readSleepIntervals: (interval: TimeInterval) => Promise<SleepInterval[]>;
}
