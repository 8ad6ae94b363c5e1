import { Group, Radio, type RadioGroupProps } from '@mantine/core';
import type { PlanItem } from '@sorrel/contracts';
import type { CopyMode } from '@sorrel/domain';
import type { ReactNode } from 'react';
import * as z from 'zod';

import { formatCount } from '../../../text-formats';
import { useEditor } from '../editor-context';

export const copyModeSchema: z.ZodType<CopyMode> = z.enum(['replace', 'add']);

interface CopyModeInputProps extends Omit<RadioGroupProps, 'children'> {
  /** True for an item that the `replace` mode removes. */
  isReplaced: (item: PlanItem) => boolean;
}

export function CopyModeInput({ isReplaced, ...groupProps }: CopyModeInputProps): ReactNode {
  const { items, isDateEditable } = useEditor();
  const itemCount = items.filter((item) => isDateEditable(item.date) && isReplaced(item)).length;
  return (
    <Radio.Group
      label={`Already planned there: ${itemCount > 0 ? formatCount(itemCount, 'item') : 'nothing'}`}
      {...groupProps}
    >
      <Group gap="xl" mt={4}>
        <Radio value="replace" label="Replace what’s there" />
        <Radio value="add" label="Add to what’s there" />
      </Group>
    </Radio.Group>
  );
}
