import { Box, Group, Text } from '@mantine/core';
import type { LogEntry, LogSource } from '@sorrel/contracts';
import { formatLogValues } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { IoCalendar, IoPencil, IoWatch } from 'react-icons/io5';

import { IconTile } from '../../components/icon-tile';
import { Pill } from '../../components/pill';
import { usePatient } from '../patient-detail/use-patient';
import {
  describeEntryTime,
  describePlannedMeal,
  getEntryTitle,
  LOG_TYPE_STYLES,
} from './describe-log-entry';
import classes from './log-day.module.css';

const SOURCE_PILLS: Record<LogSource, ReactNode> = {
  plan: (
    <Pill tone="accent" icon={IoCalendar}>
      Plan
    </Pill>
  ),
  manual: <Pill icon={IoPencil}>Manual</Pill>,
  health: (
    <Pill tone="water" icon={IoWatch}>
      Health app
    </Pill>
  ),
};

export function LogEntryRow({ entry }: { entry: LogEntry }): ReactNode {
  const { unitSystem } = usePatient();
  const { icon, tone } = LOG_TYPE_STYLES[entry.type];

  return (
    <tr>
      <td>
        <Text c="dimmed">{describeEntryTime(entry)}</Text>
      </td>
      <td>
        <Group gap="sm" wrap="nowrap">
          <IconTile icon={icon} tone={tone} size={36} />
          <Box miw={0}>
            <Text fw={600}>{getEntryTitle(entry)}</Text>
            {entry.type === 'food' && (
              <Text size="xs" c="dimmed">
                {describePlannedMeal(entry.values)}
              </Text>
            )}
          </Box>
        </Group>
      </td>
      <td>{formatLogValues(entry, unitSystem)}</td>
      <td>{SOURCE_PILLS[entry.source]}</td>
      <td className={classes.note}>{entry.note}</td>
    </tr>
  );
}
