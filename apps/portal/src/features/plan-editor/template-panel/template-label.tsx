import { Stack, Text } from '@mantine/core';
import type { TemplateSummary } from '@sorrel/contracts';
import { matchAllergens } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { IoWarning } from 'react-icons/io5';

import { formatList } from '../../../text-formats';
import { useEditor } from '../editor-context';
import { IconLabel } from '../icon-label';
import { describeTemplate } from './template-categories';

export function TemplateLabel({ template }: { template: TemplateSummary }): ReactNode {
  const allergens = matchAllergens(template.allergens, useEditor().plan?.patientAllergens ?? []);
  return (
    <Stack gap={2} flex={1} miw={0}>
      <Text size="sm" fw={600} lts="-0.015em" lineClamp={2}>
        {template.name}
      </Text>
      <Text size="xs" c="dimmed">
        {describeTemplate(template)}
      </Text>
      {allergens.length > 0 && (
        <IconLabel icon={IoWarning} tone="danger" label={`Contains ${formatList(allergens)}`} />
      )}
    </Stack>
  );
}
