import { afterEach, describe, expect, it, vi } from 'vitest';

import { listDates } from '../dates';
import { copyPlanDay, copyPlanItem, copyPlanWeek } from './copy-plan-items';
import { createId, createItem, listTitles } from './plan-fixtures';

const soup = createItem({ title: 'Soup' });

afterEach(() => vi.unstubAllEnvs());

describe('copyPlanItem', () => {
  it('adds a copy on each target date', () => {
    const targetDates = ['2027-01-12', '2027-01-14'];

    const items = copyPlanItem([soup], { item: soup, targetDates, createId });

    expect(items.map((item) => item.date)).toEqual([soup.date, ...targetDates]);
  });
});

describe('copyPlanDay', () => {
  it.each([
    ['add', ['Soup', 'Wrap', 'Soup']],
    ['replace', ['Soup', 'Soup']],
  ])('in %s mode gives %j', (mode, expected) => {
    const wrap = createItem({ title: 'Wrap', date: '2027-01-12' });
    const options = { sourceDate: soup.date, targetDates: [wrap.date], mode, createId };

    expect(listTitles(copyPlanDay([soup, wrap], options))).toEqual(expected);
  });
});

describe('copyPlanWeek', () => {
  it.each([
    ['add', ['Soup', 'Soup', 'Soup', 'Last target day', 'Later']],
    ['replace', ['Soup', 'Soup', 'Soup', 'Later']],
  ])('in %s mode onto two weeks gives %j', (mode, expected) => {
    const items = [
      soup,
      createItem({ title: 'Last target day', date: '2027-01-31' }),
      createItem({ title: 'Later', date: '2027-02-01' }),
    ];

    const result = copyPlanWeek(items, { weekStart: soup.date, weekCount: 2, mode, createId });

    expect(listTitles(result)).toEqual(expected);
  });

  it('keeps seven distinct dates and their weekdays when daylight saving ends', () => {
    vi.stubEnv('TZ', 'America/New_York');
    const weekdays = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
    const week = listDates({ fromDate: '2027-11-01', toDate: '2027-11-07' }).map((date, index) =>
      createItem({ date, title: weekdays[index] }),
    );

    const items = copyPlanWeek(week, {
      weekStart: '2027-11-01',
      weekCount: 1,
      mode: 'add',
      createId,
    });

    expect(items.slice(7).map(({ title, date }) => `${title} ${date}`)).toEqual([
      'Mon 2027-11-08',
      'Tue 2027-11-09',
      'Wed 2027-11-10',
      'Thu 2027-11-11',
      'Fri 2027-11-12',
      'Sat 2027-11-13',
      'Sun 2027-11-14',
    ]);
  });
});
