import { healthTypeSchema, type HealthType } from '@sorrel/contracts';
import { addDays, DAYS_PER_WEEK, getDateInTimeZone, parseIntegerInput } from '@sorrel/domain';
import { useState, type ReactElement } from 'react';

import {
  Button,
  ListCard,
  SectionHeader,
  SegmentedControl,
  SwitchRow,
  TextField,
} from '../../apps/mobile/src/components';
import { health } from '../../apps/mobile/src/i18n/en';
import type { FakeAdapters } from '../fakes/mobile/create-fake-adapters';
import type { FakeHealthStore } from '../fakes/mobile/fake-health-store';
import { createSampleHealthData } from '../fakes/mobile/sample-health-data';

const AVAILABILITY_OPTIONS = [
  { value: 'available', label: 'Available' },
  { value: 'install_required', label: 'Outdated' },
  { value: 'unavailable', label: 'None' },
] as const;

export function HealthSection({ adapters }: { adapters: FakeAdapters }): ReactElement {
  const { clock, healthStore } = adapters;
  const [{ availability, data, deniedTypes }, setSnapshot] = useState({ ...healthStore });
  const currentDate = getDateInTimeZone(clock.getNow(), clock.getTimeZone());

  function updateStore(update: Partial<FakeHealthStore>): void {
    setSnapshot({ ...Object.assign(healthStore, update) });
  }

  function setStepCount(text: string): void {
    const steps = { ...data.steps, [currentDate]: parseIntegerInput(text) || 0 };
    updateStore({ data: { ...data, steps } });
  }

  function loadSampleWeek(): void {
    updateStore({
      data: createSampleHealthData(addDays(currentDate, -1), DAYS_PER_WEEK, clock.getTimeZone()),
    });
  }

  function setPermitted(type: HealthType, isPermitted: boolean): void {
    const otherTypes = [...deniedTypes].filter((deniedType) => deniedType !== type);
    updateStore({ deniedTypes: new Set(isPermitted ? otherTypes : [...otherTypes, type]) });
  }

  return (
    <>
      <SectionHeader title="Health store" hint="Read on foreground and on reconnect" />
      <SegmentedControl
        label="Availability"
        options={AVAILABILITY_OPTIONS}
        value={availability}
        onChange={(value) => updateStore({ availability: value })}
      />
      <Button label="Load a sample week" variant="tinted" onPress={loadSampleWeek} />
      <TextField
        label="Steps today"
        inputMode="numeric"
        value={String(data.steps[currentDate] ?? 0)}
        onChangeText={setStepCount}
      />
      <ListCard>
        {healthTypeSchema.options.map((type) => (
          <SwitchRow
            key={type}
            title={`${health.types[type].title} permission`}
            value={!deniedTypes.has(type)}
            onValueChange={(value) => setPermitted(type, value)}
          />
        ))}
      </ListCard>
    </>
  );
}
