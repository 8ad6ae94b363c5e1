import { Button, Combobox, Group, useCombobox } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { IoClose } from 'react-icons/io5';

import { describeError } from '../../api/describe-error';
import { usePatientListQuery } from '../../api/patients';
import { PersonSummary } from '../../components/person-summary';
import { SEARCH_DEBOUNCE_MS, SearchInput } from '../../components/search-input';

const MAX_OPTION_COUNT = 8;

interface PatientFilterProps {
  patientId: string | undefined;
  /** Taken from the events, because reading the patient would add an event to her log. */
  patientName: string | null | undefined;
  onChange: (patientId: string | undefined) => void;
}

export function PatientFilter({ patientId, patientName, onChange }: PatientFilterProps): ReactNode {
  const combobox = useCombobox();
  const [typedText, setTypedText] = useState('');
  const [search] = useDebouncedValue(typedText.trim(), SEARCH_DEBOUNCE_MS);
  const { data, error } = usePatientListQuery({ search }, { isEnabled: search !== '' });

  function selectPatient(id: string): void {
    combobox.closeDropdown();
    setTypedText('');
    onChange(id);
  }

  return (
    <Group gap="xs">
      <Combobox store={combobox} withinPortal={false} shadow="md" onOptionSubmit={selectPatient}>
        <Combobox.Target withExpandedAttribute>
          <SearchInput
            label="Filter by patient"
            type="text"
            role="combobox"
            w={340}
            value={typedText}
            onChange={(text) => {
              setTypedText(text);
              combobox.openDropdown();
            }}
            onBlur={() => combobox.closeDropdown()}
          />
        </Combobox.Target>
        <Combobox.Dropdown hidden={search === '' || !(data ?? error)}>
          <Combobox.Options aria-label="Matching patients">
            {data?.items.slice(0, MAX_OPTION_COUNT).map((patient) => (
              <Combobox.Option key={patient.id} value={patient.id} display="block">
                <PersonSummary person={patient} />
              </Combobox.Option>
            ))}
          </Combobox.Options>
          {data?.items.length === 0 && <Combobox.Empty>No matching patients</Combobox.Empty>}
          {error && <Combobox.Empty>{describeError(error).message}</Combobox.Empty>}
        </Combobox.Dropdown>
      </Combobox>
      {patientId && (
        <Button
          variant="light"
          maw={260}
          title="Clear this filter"
          rightSection={<IoClose />}
          onClick={() => onChange(undefined)}
        >
          {patientName ?? 'Selected patient'}
        </Button>
      )}
    </Group>
  );
}
