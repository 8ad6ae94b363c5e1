import type { ComponentType, ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { ActivityFields } from './activity-fields';
import { BodyFields } from './body-fields';
import { FoodFields } from './food-fields';
import type { EditableLogEntry, LogFormType } from './log-form-values';
import { LogTypeTabs } from './log-type-tabs';
import { SleepFields } from './sleep-fields';
import { StepsFields } from './steps-fields';
import { TimeAndNoteFields } from './time-and-note-fields';
import type { LogFormControlProps } from './use-log-form';
import { WaterFields } from './water-fields';
import { WaterShortcuts } from './water-shortcuts';

const FIELDS_BY_TYPE: Record<LogFormType, ComponentType<LogFormControlProps>> = {
  food: FoodFields,
  activity: ActivityFields,
  steps: StepsFields,
  body: BodyFields,
  water: WaterFields,
  sleep: SleepFields,
};

interface LogFormFieldsProps extends LogFormControlProps {
  /** The entry being edited, whose type cannot change. */
  entry?: EditableLogEntry;
  onWaterShortcut: (amount: number) => void;
}

export function LogFormFields({
  control,
  entry,
  onWaterShortcut,
}: LogFormFieldsProps): ReactElement {
  const { value: type, onChange } = useController({ control, name: 'type' }).field;
  const TypeFields = FIELDS_BY_TYPE[type];
  return (
    <View style={[styles.fields, !entry && styles.tabbedFields]}>
      {!entry && <LogTypeTabs type={type} onChange={onChange} />}
      {!entry && type === 'water' && <WaterShortcuts onSelect={onWaterShortcut} />}
      <TypeFields control={control} />
      <TimeAndNoteFields control={control} isDateFixed={entry?.source === 'plan'} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg },
  // The height of the tallest tab, so that the tabs do not move when she switches between them.
  tabbedFields: { minHeight: 444 },
});
