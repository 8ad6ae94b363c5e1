import type { CalendarDate, PlanItem } from '@sorrel/contracts';
import {
  formatDate,
  formatNumber,
  getPlanCell,
  getPlanRow,
  groupBy,
  type AllergenConflict,
  type OffTargetDay,
  type PlanCell,
  type PublishField,
  type ReviewWarnings,
} from '@sorrel/domain';

import { formatCount, formatList } from '../../../text-formats';
import { NUTRIENT_UNITS } from '../../plan-editor/item-text';
import { ROW_STYLES } from '../../plan-editor/row-styles';

export interface WarningText {
  tone: 'danger' | 'warning';
  title: string;
  message: string;
  /** Leads to `cell`, and opens `item` if there is one. */
  link?: { label: string; cell: PlanCell; item?: PlanItem };
}

const MAX_LISTED_DATE_COUNT = 4;
const MAX_DETAILED_DAY_COUNT = 2;
const MAIN_SLOTS = ['breakfast', 'lunch', 'dinner'] as const;
const MISSING_FIELD_TEXTS: Record<PublishField, string> = {
  kcal: 'calories',
  durationMin: 'minutes',
  alternatives: 'calories for each alternative',
};

/** "Jan 14, Jan 15, Jan 18, Jan 20, and 3 more days" */
function formatDates(dates: readonly CalendarDate[]): string {
  const uniqueDates = [...new Set(dates)];
  const labels = uniqueDates
    .slice(0, MAX_LISTED_DATE_COUNT)
    .map((date) => formatDate(date, 'monthDay'));
  const omittedCount = uniqueDates.length - labels.length;
  return formatList(omittedCount > 0 ? [...labels, formatCount(omittedCount, 'more day')] : labels);
}

function createItemLink(verb: string, item: PlanItem): WarningText['link'] {
  return {
    label: `${verb} this ${ROW_STYLES[getPlanRow(item)].noun}`,
    cell: getPlanCell(item),
    item,
  };
}

/** A recipe that repeats gets one warning, for its first occurrence, with all of its dates. */
function mergeOccurrences<Warning extends { item: PlanItem }>(
  warnings: readonly Warning[],
  getKey: (warning: Warning) => string,
): (Warning & { datesText: string })[] {
  return [...groupBy(warnings, getKey).values()].flatMap((occurrences) => {
    const datesText = formatDates(occurrences.map(({ item }) => item.date));
    return occurrences[0] ? [{ ...occurrences[0], datesText }] : [];
  });
}

function describeConflict({ item, alternative, allergens }: AllergenConflict): string {
  const subject = alternative
    ? `“${alternative.title}”, an alternative to “${item.title}”,`
    : `“${item.title}”`;
  return `${subject} contains ${formatList(allergens)}`;
}

function describeOffTargetDay({ date, items, totals }: OffTargetDay): WarningText {
  const missingSlot = MAIN_SLOTS.find((slot) => !items.some((item) => getPlanRow(item) === slot));
  const amounts = totals.map(
    ({ amount, target, nutrient }) =>
      `${formatNumber(amount)} of ${formatNumber(target ?? 0)} ${NUTRIENT_UNITS[nutrient]}`,
  );
  return {
    tone: 'warning',
    title: `${formatDate(date, 'medium')} is far ${totals[0]?.deviation ?? 'from'} target`,
    message: `${missingSlot ? `No ${missingSlot} is planned. ` : ''}The day has ${formatList(amounts)}.`,
    link: {
      label: missingSlot ? `Add a ${missingSlot}` : 'Go to this day',
      cell: { date, row: missingSlot ?? 'breakfast' },
    },
  };
}

/** One warning for all of `dates`, or none. */
function summarizeDates(dates: readonly CalendarDate[], problem: string): WarningText[] {
  const [date] = dates;
  if (!date) return [];
  return [
    {
      tone: 'warning',
      title: `${formatCount(dates.length, 'day')} ${problem}`,
      message: `${formatDates(dates)}.`,
      link: {
        label: dates.length === 1 ? 'Go to this day' : 'Go to the first',
        cell: { date, row: 'breakfast' },
      },
    },
  ];
}

export function describeWarnings(warnings: ReviewWarnings, firstName: string): WarningText[] {
  const {
    incompleteItems,
    allergenConflicts,
    changedLoggedItems,
    expiredChanges,
    emptyDates,
    offTargetDays,
  } = warnings;
  const texts: WarningText[] = [
    ...mergeOccurrences(incompleteItems, ({ item, field }) => field + item.title).map(
      ({ item, field, datesText }): WarningText => ({
        tone: 'danger',
        title: 'Needed before publishing',
        message: `“${item.title}” on ${datesText} needs ${MISSING_FIELD_TEXTS[field]}.`,
        link: createItemLink('Complete', item),
      }),
    ),
    ...mergeOccurrences(allergenConflicts, describeConflict).map((conflict): WarningText => ({
      tone: 'danger',
      title: `Allergen conflict on ${conflict.datesText}`,
      message: `${describeConflict(conflict)}, which ${firstName}’s allergy list includes.`,
      link: createItemLink(conflict.alternative ? 'Edit' : 'Replace', conflict.item),
    })),
    ...changedLoggedItems.map((item): WarningText => ({
      tone: 'warning',
      title: `${firstName} already logged “${item.title}”`,
      message: 'This draft changes or removes it. Her log stays as it is.',
    })),
    ...summarizeDates(emptyDates, 'without meals'),
    ...(offTargetDays.length > MAX_DETAILED_DAY_COUNT
      ? summarizeDates(
          offTargetDays.map((day) => day.date),
          'far from target',
        )
      : offTargetDays.map(describeOffTargetDay)),
  ];
  if (expiredChanges.length > 0) {
    texts.push({
      tone: 'warning',
      title: `${formatCount(expiredChanges.length, 'edit')} won’t be published`,
      message: `The draft has edits for ${formatDates(expiredChanges.map(({ item }) => item.date))}, now in the past. Past days stay as ${firstName} saw them.`,
    });
  }
  return texts;
}
