import { ActionIcon, Anchor, Group, Text } from '@mantine/core';
import { upperFirst } from '@mantine/hooks';
import type { TemplateCategory, TemplateSummary } from '@sorrel/contracts';
import { formatDate, getTimestampDate, joinDetails } from '@sorrel/domain';
import { useState, type ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { IoCalendar, IoRestaurant, IoTrashOutline } from 'react-icons/io5';
import { Link } from 'react-router';

import { deleteTemplate } from '../../api/templates';
import { ConfirmDialog } from '../../components/confirm-dialog';
import { DataTable, DataTableHead } from '../../components/data-table';
import { IconTile } from '../../components/icon-tile';
import type { Tone } from '../../theme/tones';
import { ROW_STYLES } from '../plan-editor/row-styles';
import { describeTemplate } from '../plan-editor/template-panel/template-categories';
import { useIsAdmin, useSession } from '../session/use-session';

const COLUMNS = [
  { label: 'Name' },
  { label: 'Allergens', width: '32%' },
  { label: 'Updated', width: '14%' },
  { label: 'Actions', width: 'var(--control-height)', isLabelHidden: true },
];

const CATEGORY_STYLES: Record<TemplateCategory, { label: string; icon: IconType; tone: Tone }> = {
  meal: { label: 'Meal', icon: IoRestaurant, tone: 'food' },
  exercise: ROW_STYLES.exercise,
  tip: ROW_STYLES.tip,
  program: { label: 'Program', icon: IoCalendar, tone: 'accent' },
};

export function TemplateTable({ templates }: { templates: readonly TemplateSummary[] }): ReactNode {
  const { clinic } = useSession();
  const isAdmin = useIsAdmin();
  const [templateToDelete, setTemplateToDelete] = useState<TemplateSummary | null>(null);

  return (
    <>
      <DataTable aria-label="Templates">
        <DataTableHead columns={COLUMNS} />
        <tbody>
          {templates.map((template) => {
            const { label, icon, tone } = CATEGORY_STYLES[template.category];
            const updatedDate = getTimestampDate(template.updatedAt, clinic.timeZone);
            return (
              <tr key={template.id}>
                <td>
                  <Group gap="sm" wrap="nowrap">
                    <IconTile icon={icon} tone={tone} size={42} />
                    <div>
                      <Anchor
                        component={Link}
                        to={template.id}
                        c="inherit"
                        underline="hover"
                        lineClamp={2}
                      >
                        {template.name}
                      </Anchor>
                      <Text size="sm" c="dimmed">
                        {joinDetails([label, describeTemplate(template)])}
                      </Text>
                    </div>
                  </Group>
                </td>
                <td>
                  <Text c="dimmed">{upperFirst(template.allergens.join(', '))}</Text>
                </td>
                <td>{formatDate(updatedDate, 'monthDayYear')}</td>
                <td>
                  {isAdmin && (
                    <ActionIcon
                      aria-label={`Delete ${template.name}`}
                      onClick={() => setTemplateToDelete(template)}
                    >
                      <IoTrashOutline />
                    </ActionIcon>
                  )}
                </td>
              </tr>
            );
          })}
        </tbody>
      </DataTable>
      {templateToDelete && (
        <ConfirmDialog
          title="Delete this template?"
          tone="danger"
          confirmLabel="Delete template"
          onConfirm={() => deleteTemplate(templateToDelete.id)}
          onClose={() => setTemplateToDelete(null)}
        >
          “{templateToDelete.name}” is deleted for all staff. Plans that used it keep their items.
        </ConfirmDialog>
      )}
    </>
  );
}
