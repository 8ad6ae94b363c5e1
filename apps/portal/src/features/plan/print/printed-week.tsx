import { useWindowEvent } from '@mantine/hooks';
import type { PlanItem } from '@sorrel/contracts';
import {
  getWeekRange,
  hasSameContent,
  isDateInRange,
  joinDetails,
  sortPlanItems,
} from '@sorrel/domain';
import { useState, type ReactNode } from 'react';
import { flushSync } from 'react-dom';

import { formatList } from '../../../text-formats';
import { usePatient } from '../../patient-detail/use-patient';
import { useEditor } from '../../plan-editor/editor-context';
import { listWeekItems } from '../../plan-editor/editor-weeks';
import { ItemDetails } from '../../plan-editor/item-details';
import { useSession } from '../../session/use-session';
import type { PlanChanges } from '../plan-changes';
import { PrintedDays } from './printed-days';
import classes from './printed-week.module.css';

const SECTIONS: readonly { title: string; kinds: readonly PlanItem['kind'][] }[] = [
  { title: 'Recipes', kinds: ['meal'] },
  { title: 'Exercises', kinds: ['exercise'] },
  { title: 'Tips and motivation', kinds: ['tip', 'motivation'] },
];

/** One of each item that has more than a title, however often and in whichever slot it repeats. */
function listDistinctItems(items: readonly PlanItem[]): PlanItem[] {
  return items
    .filter((item) => item.bodyMd || item.videoUrl || item.alternatives.length > 0)
    .filter(
      (item) => item === items.find((other) => hasSameContent(item, { ...other, slot: item.slot })),
    )
    .sort((first, second) => first.title.localeCompare(second.title));
}

/** Replaces the editor on paper. It is rendered only while the browser prints. */
export function PrintedWeek({ changes }: { changes: PlanChanges }): ReactNode {
  const editor = useEditor();
  const patient = usePatient();
  const { clinic } = useSession();
  const [isPrinting, setIsPrinting] = useState(false);
  useWindowEvent('beforeprint', () => flushSync(() => setIsPrinting(true)));
  useWindowEvent('afterprint', () => setIsPrinting(false));
  if (!isPrinting) return null;

  const week = getWeekRange(editor.selection.date);
  const items = sortPlanItems(listWeekItems(editor));
  const distinctItems = listDistinctItems(items);
  const isDraft = changes.itemChanges.some(({ item }) => isDateInRange(item.date, week));

  return (
    <article aria-label="Printed week" className={classes.page}>
      <header className={classes.header} data-print-header>
        <div>
          <h1>{patient.name}’s plan</h1>
          {joinDetails([
            clinic.name,
            patient.allergens.length > 0 && `Allergies: ${formatList(patient.allergens)}`,
            isDraft && 'Draft, not yet published',
          ])}
        </div>
        <strong>{editor.labels.formatWeek(week.fromDate)}</strong>
      </header>
      <PrintedDays week={week} items={items} />
      {SECTIONS.map(({ title, kinds }) => {
        const sectionItems = distinctItems.filter((item) => kinds.includes(item.kind));
        return (
          sectionItems.length > 0 && (
            <section key={title} className={classes.section}>
              <h1>{title}</h1>
              <div className={classes.columns}>
                {sectionItems.map((item) => (
                  <div key={item.id} className={classes.item}>
                    <h2>{item.title}</h2>
                    <ItemDetails item={item} />
                  </div>
                ))}
              </div>
            </section>
          )
        );
      })}
    </article>
  );
}
