import { healthTypeSchema, type HealthType } from '@sorrel/contracts';
import type {
  DailyTotalType,
  SleepInterval,
  TimeInterval,
  WaterSample,
  WeightSample,
  WorkoutSample,
} from '@sorrel/domain';
import { Linking } from 'react-native';
import HealthKit, { type HealthInputOptions, type HealthPermission } from 'react-native-health';
import * as z from 'zod';

import { runSystemPrompt } from '../system-prompt';
import type { HealthAvailability, HealthStore } from './health-store';
import {
  bucketsSchema,
  callHealthKit,
  quantitySamplesSchema,
  sleepSamplesSchema,
  workoutsSchema,
} from './healthkit-replies';

const HEALTH_APP_URL = 'x-apple-health://';
const GRAMS_PER_KG = 1_000;
const ML_PER_LITER = 1_000;
const SECONDS_PER_MINUTE = 60;

const { Permissions, Units } = HealthKit.Constants;

const READ_PERMISSIONS: Record<HealthType, HealthPermission> = {
  steps: Permissions.StepCount,
  active_energy: Permissions.ActiveEnergyBurned,
  weight: Permissions.Weight,
  sleep: Permissions.SleepAnalysis,
  water: Permissions.Water,
  workouts: Permissions.Workout,
};

const SLEEP_STAGES: Partial<Record<string, SleepInterval['stage']>> = {
  INBED: 'in_bed',
  ASLEEP: 'asleep',
  CORE: 'asleep',
  DEEP: 'asleep',
  REM: 'asleep',
};

function createQuery({ start, end }: TimeInterval): HealthInputOptions {
  return { startDate: start.toISOString(), endDate: end.toISOString() };
}

async function connectStore(): Promise<HealthAvailability> {
  const isAvailable = await callHealthKit(z.boolean(), (callback) =>
    HealthKit.isAvailable(callback),
  );
  return isAvailable ? 'available' : 'unavailable';
}

async function requestPermissions(types: readonly HealthType[]): Promise<void> {
  const permissions = { read: types.map((type) => READ_PERMISSIONS[type]), write: [] };
  await runSystemPrompt(() =>
    callHealthKit(z.unknown(), (callback) => HealthKit.initHealthKit({ permissions }, callback)),
  );
}

// Hourly buckets fit a day of 23, 24 or 25 hours, which one bucket of 1,440 minutes does not.
async function readDailyTotal(type: DailyTotalType, day: TimeInterval): Promise<number> {
  const query = { ...createQuery(day), period: 60 };
  const buckets = await callHealthKit(bucketsSchema, (callback) =>
    type === 'steps'
      ? HealthKit.getDailyStepCountSamples({ ...query, unit: Units.count }, callback)
      : HealthKit.getActiveEnergyBurned({ ...query, unit: Units.kilocalorie }, callback),
  );
  // HealthKit also enumerates the bucket that starts at endDate, which belongs to the next day.
  return buckets
    .filter(({ startDate }) => startDate < day.end)
    .reduce((total, { value }) => total + value, 0);
}

async function readWeightSamples(interval: TimeInterval): Promise<WeightSample[]> {
  const samples = await callHealthKit(quantitySamplesSchema, (callback) =>
    HealthKit.getWeightSamples({ ...createQuery(interval), unit: Units.gram }, callback),
  );
  return samples.map(({ id, startDate, value }) => ({
    id,
    at: startDate,
    weightKg: value / GRAMS_PER_KG,
  }));
}

async function readWaterSamples(interval: TimeInterval): Promise<WaterSample[]> {
  const samples = await callHealthKit(quantitySamplesSchema, (callback) =>
    HealthKit.getWaterSamples(createQuery(interval), callback),
  );
  return samples.map(({ id, startDate, value }) => ({
    id,
    at: startDate,
    ml: value * ML_PER_LITER,
  }));
}

async function readWorkoutSamples(interval: TimeInterval): Promise<WorkoutSample[]> {
  const { data } = await callHealthKit(workoutsSchema, (callback) =>
    HealthKit.getAnchoredWorkouts(createQuery(interval), callback),
  );
  return data.map(({ id, start, activityName, duration, calories }) => ({
    id,
    at: start,
    activityType: activityName === 'Other' ? null : activityName,
    minutes: duration / SECONDS_PER_MINUTE,
    kcal: calories > 0 ? calories : null,
  }));
}

async function readSleepIntervals(interval: TimeInterval): Promise<SleepInterval[]> {
  const samples = await callHealthKit(sleepSamplesSchema, (callback) =>
    HealthKit.getSleepSamples(createQuery(interval), callback),
  );
  return samples.flatMap(({ value, startDate, endDate }) => {
    const stage = SLEEP_STAGES[value];
    return stage ? [{ stage, start: startDate, end: endDate }] : [];
  });
}

export const healthKitStore: HealthStore = {
  storeType: 'healthkit',
  connectStore,
  requestPermissions,
  getPermittedTypes: () => Promise.resolve(healthTypeSchema.options),
  openSettings: () => Linking.openURL(HEALTH_APP_URL),
  readDailyTotal,
  readWeightSamples,
  readWaterSamples,
  readWorkoutSamples,
  readSleepIntervals,
};
