import { healthTypeSchema, type CalendarDate, type HealthType } from '@sorrel/contracts';
import {
  getDateInTimeZone,
  type SleepInterval,
  type TimeInterval,
  type WaterSample,
  type WeightSample,
  type WorkoutSample,
} from '@sorrel/domain';

import type { Clock } from '../../../apps/mobile/src/device/clock/clock';
import type {
  HealthAvailability,
  HealthStore,
} from '../../../apps/mobile/src/device/health-store/health-store';

export interface FakeHealthData {
  steps: Record<CalendarDate, number>;
  active_energy: Record<CalendarDate, number>;
  weight: WeightSample[];
  sleep: SleepInterval[];
  water: WaterSample[];
  workouts: WorkoutSample[];
}

/** Tests and the dev panel change these fields directly. */
export interface FakeHealthStore extends HealthStore {
  availability: HealthAvailability;
  data: FakeHealthData;
  /** With `storeType` `healthkit` a denial is hidden, as on iOS: reads are just empty. */
  deniedTypes: Set<HealthType>;
  /** Reads of these types reject. */
  failingTypes: Set<HealthType>;
  /** The types of every permission dialog shown so far. */
  permissionRequests: (readonly HealthType[])[];
}

function isInInterval(instant: Date, { start, end }: TimeInterval): boolean {
  return start <= instant && instant < end;
}

export function createFakeHealthStore(clock: Clock): FakeHealthStore {
  function createReply<Reply>(type: HealthType, reply: Reply, emptyReply: Reply): Promise<Reply> {
    if (store.failingTypes.has(type) || !isPermitted(type)) {
      return Promise.reject(new Error(`Simulated failure to read ${type}`));
    }
    return Promise.resolve(store.deniedTypes.has(type) ? emptyReply : reply);
  }

  function isPermitted(type: HealthType): boolean {
    return store.storeType === 'healthkit' || !store.deniedTypes.has(type);
  }

  function readSamples<Sample extends { at: Date }>(
    type: HealthType,
    samples: Sample[],
    interval: TimeInterval,
  ): Promise<Sample[]> {
    const matchingSamples = samples.filter(({ at }) => isInInterval(at, interval));
    return createReply(type, matchingSamples, []);
  }

  const store: FakeHealthStore = {
    storeType: 'health_connect',
    availability: 'available',
    data: { steps: {}, active_energy: {}, weight: [], sleep: [], water: [], workouts: [] },
    deniedTypes: new Set(),
    failingTypes: new Set(),
    permissionRequests: [],
    connectStore: () => Promise.resolve(store.availability),
    requestPermissions: (types) => {
      store.permissionRequests.push(types);
      return Promise.resolve();
    },
    getPermittedTypes: () => Promise.resolve(healthTypeSchema.options.filter(isPermitted)),
    openSettings: () => Promise.resolve(),
    readDailyTotal: (type, day) => {
      const date = getDateInTimeZone(day.start, clock.getTimeZone());
      return createReply(type, store.data[type][date] ?? 0, 0);
    },
    readWeightSamples: (interval) => readSamples('weight', store.data.weight, interval),
    readWaterSamples: (interval) => readSamples('water', store.data.water, interval),
    readWorkoutSamples: (interval) => readSamples('workouts', store.data.workouts, interval),
    readSleepIntervals: (interval) => {
      const intervals = store.data.sleep.filter(({ start }) => isInInterval(start, interval));
      return createReply('sleep', intervals, []);
    },
  };
  return store;
}
