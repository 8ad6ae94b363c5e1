import { Group } from '@mantine/core';
import { idSchema } from '@sorrel/contracts';
import type { ReactNode } from 'react';
import { IoShieldCheckmark } from 'react-icons/io5';
import { useSearchParams } from 'react-router';

import { useAuditEventsQuery } from '../../api/audit-events';
import { Card } from '../../components/card';
import { EmptyState } from '../../components/empty-state';
import { LoadMore } from '../../components/load-more';
import { Page } from '../../components/page';
import { QueryState } from '../../components/query-state';
import { StaffFilter } from '../staff/staff-filter';
import { AuditTable } from './audit-table';
import { PatientFilter } from './patient-filter';

export function AuditPage(): ReactNode {
  const [searchParams, setSearchParams] = useSearchParams();
  const patientId = idSchema.safeParse(searchParams.get('patientId')).data;
  const staffId = idSchema.safeParse(searchParams.get('staffId')).data;
  const eventsQuery = useAuditEventsQuery({ patientId, staffId });

  function setFilter(name: 'patientId' | 'staffId', id: string | undefined): void {
    const nextParams = new URLSearchParams(searchParams);
    if (id) nextParams.set(name, id);
    else nextParams.delete(name);
    setSearchParams(nextParams);
  }

  return (
    <Page title="Audit log" description="Who viewed or changed patient records, and when">
      <Card pt={20} pb={6}>
        <Group mb="sm" justify="space-between">
          <PatientFilter
            patientId={patientId}
            patientName={eventsQuery.data?.[0]?.patientName}
            onChange={(id) => setFilter('patientId', id)}
          />
          <StaffFilter
            label="Staff member"
            staffId={staffId}
            onChange={(id) => setFilter('staffId', id)}
          />
        </Group>
        <QueryState query={eventsQuery}>
          {(events) =>
            events.length > 0 ? (
              <AuditTable events={events} />
            ) : (
              <EmptyState icon={IoShieldCheckmark} title="No activity">
                {patientId || staffId
                  ? 'Try another patient or staff member.'
                  : 'Activity appears here as soon as staff work with a patient.'}
              </EmptyState>
            )
          }
        </QueryState>
        <LoadMore query={eventsQuery} />
      </Card>
    </Page>
  );
}
