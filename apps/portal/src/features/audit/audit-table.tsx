import { Group, Text } from '@mantine/core';
import type { AuditEvent } from '@sorrel/contracts';
import { formatDateTime } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { IoEye, IoPencil } from 'react-icons/io5';

import { DataTable, DataTableHead } from '../../components/data-table';
import { IconTile } from '../../components/icon-tile';
import { useSession } from '../session/use-session';
import { AUDIT_ACTION_LABELS, isReadAction } from './audit-actions';

const COLUMNS = [
  { label: 'Clinic time', width: '22%' },
  { label: 'Staff member' },
  { label: 'Action', width: '28%' },
  { label: 'Patient' },
];

export function AuditTable({ events }: { events: readonly AuditEvent[] }): ReactNode {
  const { clinic } = useSession();
  return (
    <DataTable aria-label="Audit log">
      <DataTableHead columns={COLUMNS} />
      <tbody>
        {events.map((event) => (
          <tr key={event.id}>
            <td>
              <Text c="dimmed">{formatDateTime(event.createdAt, clinic.timeZone)}</Text>
            </td>
            <td>
              <Text fw={600}>{event.staffName}</Text>
            </td>
            <td>
              <Group gap={10} wrap="nowrap">
                {isReadAction(event.action) ? (
                  <IconTile icon={IoEye} tone="neutral" size={28} />
                ) : (
                  <IconTile icon={IoPencil} size={28} />
                )}
                {AUDIT_ACTION_LABELS[event.action]}
              </Group>
            </td>
            <td>{event.patientName ?? <Text c="dimmed">–</Text>}</td>
          </tr>
        ))}
      </tbody>
    </DataTable>
  );
}
