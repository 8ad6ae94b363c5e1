import { ActionIcon } from '@mantine/core';
import type { TemplateSummary } from '@sorrel/contracts';
import type { PlanCell } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { IoAdd } from 'react-icons/io5';

import { Draggable } from '../drag/draggable';
import { TemplateLabel } from './template-label';
import classes from './template-panel.module.css';
import { useAddTemplate } from './use-add-template';

interface TemplateListProps {
  templates: readonly TemplateSummary[];
  /** Null when the visible week has no editable day. */
  cell: PlanCell | null;
}

export function TemplateList({ templates, cell }: TemplateListProps): ReactNode {
  const addTemplate = useAddTemplate();
  return templates.map((template) => (
    <Draggable
      key={template.id}
      data={{ template }}
      isDisabled={!cell}
      className={classes.template}
    >
      <TemplateLabel template={template} />
      <ActionIcon
        variant="light"
        aria-label={`Add ${template.name}`}
        disabled={!cell}
        onClick={() => {
          if (cell) addTemplate({ templateId: template.id, cell });
        }}
      >
        <IoAdd />
      </ActionIcon>
    </Draggable>
  ));
}
