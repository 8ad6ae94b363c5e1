import { describe, expect, it } from 'vitest';

import { calculateSleepNight } from './sleep-nights';

/** Times are January 2027 in New York, as `DDTHH:mm`. */
function createInterval(stage, start, end) {
  return {
    stage,
    start: new Date(`2027-01-${start}-05:00`),
    end: new Date(`2027-01-${end}-05:00`),
  };
}

function calculateNight(intervals, date = '2027-01-11') {
  return calculateSleepNight(intervals, date, 'America/New_York');
}

const IN_BED_FRAGMENTS = [
  createInterval('in_bed', '10T22:40', '10T23:10'),
  createInterval('in_bed', '10T23:30', '11T00:05'),
  createInterval('in_bed', '11T00:20', '11T07:00'),
];

describe('calculateSleepNight', () => {
  it('counts overlapping asleep intervals once and ignores time in bed', () => {
    const night = calculateNight([
      createInterval('in_bed', '10T22:30', '11T06:30'),
      createInterval('asleep', '10T23:00', '11T06:00'),
      createInterval('asleep', '10T23:00', '11T03:00'),
      createInterval('asleep', '11T03:00', '11T06:00'),
    ]);

    expect(night).toEqual({ minutes: 420, wakeTime: new Date('2027-01-11T06:00-05:00') });
  });

  it('counts time in bed when the night has no asleep interval', () => {
    expect(calculateNight(IN_BED_FRAGMENTS).minutes).toBe(465);
  });

  it('assigns no fragment before midnight to the previous date', () => {
    expect(calculateNight(IN_BED_FRAGMENTS, '2027-01-10')).toBeNull();
  });

  it('counts time in bed although another night has asleep intervals', () => {
    const previousNight = createInterval('asleep', '09T23:00', '10T06:00');

    expect(calculateNight([previousNight, ...IN_BED_FRAGMENTS]).minutes).toBe(465);
  });

  it('divides an interval that crosses 18:00 between two nights', () => {
    const intervals = [createInterval('asleep', '10T12:00', '10T19:00')];

    expect(calculateNight(intervals, '2027-01-10').minutes).toBe(360);
    expect(calculateNight(intervals, '2027-01-11').minutes).toBe(60);
  });

  it("keeps the wake time on the night's date when sleep ended before midnight", () => {
    const night = calculateNight([createInterval('asleep', '10T21:00', '10T23:30')]);

    expect(night.wakeTime).toEqual(new Date('2027-01-11T00:00-05:00'));
  });

  it('counts elapsed time on the night when daylight saving starts', () => {
    const start = new Date('2027-03-13T23:00-05:00');
    const end = new Date('2027-03-14T07:00-04:00');

    expect(calculateNight([{ stage: 'asleep', start, end }], '2027-03-14').minutes).toBe(420);
  });
});
