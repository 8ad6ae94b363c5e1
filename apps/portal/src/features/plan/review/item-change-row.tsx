import type { PlanItem } from '@sorrel/contracts';
import {
  getPlanRow,
  joinDetails,
  listChangedDetails,
  listItemAllergens,
  matchAllergens,
  type DetailField,
  type PlanItemChange,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { IoWarning } from 'react-icons/io5';

import { Pill } from '../../../components/pill';
import { formatList } from '../../../text-formats';
import { usePatient } from '../../patient-detail/use-patient';
import { describeItem } from '../../plan-editor/item-text';
import { ROW_STYLES } from '../../plan-editor/row-styles';
import { ChangeRow, type ChangeValue } from './change-group';

const DETAIL_LABELS: Record<DetailField, string> = {
  slot: 'time of day',
  bodyMd: 'text',
  portion: 'portion',
  recipeServingCount: 'servings',
  carbsG: 'carbs',
  fatG: 'fat',
  fiberG: 'fiber',
  calciumMg: 'calcium',
  allergens: 'allergens',
  alternatives: 'alternatives',
  exerciseType: 'type',
  videoUrl: 'video',
};

function getItemValue(item: PlanItem): ChangeValue {
  return { title: item.title, details: describeItem(item) };
}

function getChangeValues(change: PlanItemChange): {
  previousValue?: ChangeValue;
  value?: ChangeValue;
} {
  const value = getItemValue(change.item);
  if (change.type !== 'changed')
    return change.type === 'added' ? { value } : { previousValue: value };

  const { item, previousItem } = change;
  const previousValue = getItemValue(previousItem);
  if (item.title !== previousItem.title) return { previousValue, value };

  const editedLabels = listChangedDetails(previousItem, item).map((field) => DETAIL_LABELS[field]);
  const details = joinDetails([
    describeItem(item),
    editedLabels.length > 0 && `Edited ${formatList(editedLabels)}`,
  ]);
  return {
    previousValue: previousValue.details === value.details ? undefined : previousValue,
    value: { title: item.title, details },
  };
}

export function ItemChangeRow({ change }: { change: PlanItemChange }): ReactNode {
  const { type, item } = change;
  const allergens = matchAllergens(listItemAllergens(item), usePatient().allergens);
  return (
    <ChangeRow
      type={type}
      label={ROW_STYLES[getPlanRow(item)].label}
      {...getChangeValues(change)}
      badge={
        type !== 'removed' &&
        allergens.length > 0 && (
          <Pill tone="danger" icon={IoWarning}>
            Contains {formatList(allergens)}
          </Pill>
        )
      }
    />
  );
}
