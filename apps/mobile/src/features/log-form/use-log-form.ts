import { zodResolver } from '@hookform/resolvers/zod';
import type { CalendarDate, EntryTime, LogEntry } from '@sorrel/contracts';
import { getEntryClockTime, getEntryTime, getInstantInTimeZone } from '@sorrel/domain';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';

import type { Clock } from '../../device/clock/clock';
import { useDeviceAdapters } from '../../device/device-adapters-context';
import { useProfile } from '../../store';
import { createLogFormSchema } from './log-form-schema';
import {
  createEmptyFormValues,
  getEntryFormValues,
  type EditableLogEntry,
  type LogFormType,
  type LogFormValues,
} from './log-form-values';

/** The entry to edit, or the date and first tab of a new one. */
export type LogFormTarget =
  { entry: EditableLogEntry } | { entry?: undefined; date: CalendarDate; type: LogFormType };

export interface LogFormControlProps {
  control: Control<LogFormValues, unknown, LogEntry>;
}

/** Now, or the current time of day on a past `date`. */
function getDefaultTime(date: CalendarDate, clock: Clock): EntryTime {
  const timeZone = clock.getTimeZone();
  const currentTime = getEntryTime(clock.getNow(), timeZone);
  if (date >= currentTime.localDate) return currentTime;
  const instant = getInstantInTimeZone(date, getEntryClockTime(currentTime), timeZone);
  return getEntryTime(instant, timeZone);
}

export function useLogForm(target: LogFormTarget): UseFormReturn<LogFormValues, unknown, LogEntry> {
  const { clock } = useDeviceAdapters();
  const { unitSystem } = useProfile();
  const [defaultValues] = useState(() =>
    target.entry
      ? getEntryFormValues(target.entry, unitSystem)
      : createEmptyFormValues(randomUUID(), target.type, getDefaultTime(target.date, clock)),
  );
  const schema = createLogFormSchema({ unitSystem, getNow: clock.getNow, entry: target.entry });
  return useForm({ defaultValues, resolver: zodResolver(schema) });
}
