import { groupBy } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { IoList } from 'react-icons/io5';
import { useSearchParams } from 'react-router';

import { useLogsQuery, type LogFilters, type Logs } from '../../api/records';
import { Card } from '../../components/card';
import { EmptyState } from '../../components/empty-state';
import { LoadMore } from '../../components/load-more';
import { QueryState } from '../../components/query-state';
import { usePatient } from '../patient-detail/use-patient';
import { LogDay } from './log-day';
import { parseLogFilters, serializeLogFilters } from './log-filters';
import { LogsToolbar } from './logs-toolbar';

function LogDays({ entries, days }: Logs): ReactNode {
  const entriesByDate = groupBy(entries, (entry) => entry.localDate);
  return [...days].reverse().map((day) => {
    const dayEntries = entriesByDate.get(day.date);
    return dayEntries && <LogDay key={day.date} day={day} entries={dayEntries} />;
  });
}

export function LogsTab(): ReactNode {
  const patient = usePatient();
  const [searchParams, setSearchParams] = useSearchParams();
  const filters = parseLogFilters(searchParams, patient.currentDate);
  const logsQuery = useLogsQuery(patient.id, filters);

  function updateFilters(changes: Partial<LogFilters>): void {
    setSearchParams(serializeLogFilters({ ...filters, ...changes }), { flushSync: true });
  }

  return (
    <>
      <LogsToolbar filters={filters} onChange={updateFilters} />
      <QueryState query={logsQuery}>
        {(logs) =>
          logs.entries.length > 0 ? (
            <LogDays {...logs} />
          ) : (
            <Card>
              <EmptyState icon={IoList} headingLevel={3} title="No entries for these dates">
                {filters.type
                  ? 'Try other dates or another type.'
                  : 'What she logs in the app appears here. Try other dates to see earlier entries.'}
              </EmptyState>
            </Card>
          )
        }
      </QueryState>
      <LoadMore query={logsQuery} label="Load earlier entries" />
    </>
  );
}
