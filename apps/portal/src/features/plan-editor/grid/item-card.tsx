import { upperFirst } from '@mantine/hooks';
import type { PlanItem } from '@sorrel/contracts';
import {
  getMissingPublishField,
  getPlanCell,
  listItemAllergens,
  matchAllergens,
  type PlanItemChange,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { IoAlertCircle, IoSwapHorizontal, IoWarning } from 'react-icons/io5';

import { formatCount } from '../../../text-formats';
import { CHANGE_STYLES } from '../change-styles';
import { Draggable } from '../drag/draggable';
import { useEditor } from '../editor-context';
import { IconLabel } from '../icon-label';
import { describeExercise, describeNutrients } from '../item-text';
import classes from './item-card.module.css';
import { describeLogStatus } from './log-status';

interface ItemCardProps {
  item: PlanItem;
  changeType?: PlanItemChange['type'];
  tabIndex: number;
}

export function ItemCard({ item, changeType, tabIndex }: ItemCardProps): ReactNode {
  const { plan, isDateEditable, openDialog } = useEditor();
  const isEditable = isDateEditable(item.date);
  const allergens = matchAllergens(listItemAllergens(item), plan?.patientAllergens ?? []);
  const missingField = getMissingPublishField(item);
  const logEntry = plan?.logEntries.find((entry) => entry.id === item.id);
  const isLoggable = item.kind === 'meal' || item.kind === 'exercise';
  const hasLogStatus = plan !== undefined && isLoggable && (logEntry !== undefined || !isEditable);
  const details = item.kind === 'meal' ? describeNutrients(item, ['kcal']) : describeExercise(item);
  const alternativeCount = item.alternatives.length;

  return (
    <Draggable data={{ item }} isDisabled={!isEditable} className={classes.container}>
      <button
        type="button"
        tabIndex={tabIndex}
        className={classes.card}
        data-item-id={item.id}
        data-variant={allergens.length > 0 ? 'allergen' : changeType}
        data-read-only={!isEditable || undefined}
        onClick={() =>
          openDialog(
            isEditable
              ? { type: 'itemForm', cell: getPlanCell(item), item }
              : { type: 'viewItem', item },
          )
        }
      >
        <span className={classes.title} title={item.title}>
          {item.title}
        </span>
        {changeType && <span className={classes.badge}>{CHANGE_STYLES[changeType].label}</span>}
        {allergens.length > 0 && (
          <IconLabel icon={IoWarning} tone="danger" label={upperFirst(allergens.join(', '))} />
        )}
        {details && (
          <span className={classes.details}>
            {details}
            {alternativeCount > 0 && (
              <span
                role="img"
                title={formatCount(alternativeCount, 'alternative')}
                className={classes.alternatives}
              >
                <IoSwapHorizontal />
                {alternativeCount}
              </span>
            )}
          </span>
        )}
        {missingField && (
          <IconLabel
            icon={IoAlertCircle}
            tone="warning"
            label={missingField === 'durationMin' ? 'Needs minutes' : 'Needs calories'}
          />
        )}
        {hasLogStatus && <IconLabel {...describeLogStatus(logEntry, item.title)} />}
      </button>
    </Draggable>
  );
}
