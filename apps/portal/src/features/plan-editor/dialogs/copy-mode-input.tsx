import { Radio, Stack, type RadioGroupProps } from '@mantine/core';
import type { CalendarDate } from '@sorrel/contracts';
import type { CopyMode } from '@sorrel/domain';
import type { ReactNode } from 'react';
import * as z from 'zod';

import { useEditor } from '../editor-context';
import { formatCount } from '../item-text';

export const copyModeSchema: z.ZodType<CopyMode> = z.enum(['replace', 'add']);

interface CopyModeInputProps extends Omit<RadioGroupProps, 'children'> {
  targetDates: readonly CalendarDate[];
}

/** Renders nothing while the target days are empty, because both modes then do the same. */
export function CopyModeInput({ targetDates, ...groupProps }: CopyModeInputProps): ReactNode {
  const { items, isDateEditable } = useEditor();
  const editableDates = new Set(targetDates.filter(isDateEditable));
  const itemCount = items.filter((item) => editableDates.has(item.date)).length;
  if (itemCount === 0) return null;

  return (
    <Radio.Group label={`Already planned there: ${formatCount(itemCount, 'item')}`} {...groupProps}>
      <Stack gap="sm" mt={4}>
        <Radio value="replace" label="Replace what’s there" />
        <Radio value="add" label="Add to what’s there" />
      </Stack>
    </Radio.Group>
  );
}
