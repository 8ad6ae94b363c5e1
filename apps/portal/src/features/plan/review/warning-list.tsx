import { Anchor, Stack, Title } from '@mantine/core';
import type { ReviewWarnings } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { IoCheckmarkCircle, IoChevronForward, IoWarning } from 'react-icons/io5';

import { Callout } from '../../../components/callout';
import { formatCount } from '../../../text-formats';
import { usePatientFirstName } from '../../patient-detail/use-patient';
import { useEditor } from '../../plan-editor/editor-context';
import { describeWarnings, type WarningText } from './describe-warnings';
import classes from './review-dialog.module.css';

interface WarningListProps {
  warnings: ReviewWarnings;
  /** Called before a link leads back to the grid. */
  onLeave: () => void;
}

export function WarningList({ warnings, onLeave }: WarningListProps): ReactNode {
  const { setSelection, openDialog } = useEditor();
  const texts = describeWarnings(warnings, usePatientFirstName());

  function followLink({ cell, item }: NonNullable<WarningText['link']>): void {
    onLeave();
    setSelection({ ...cell, shouldFocus: !item });
    if (item) openDialog({ type: 'itemForm', cell, item });
  }

  return (
    <Stack gap="sm">
      <Title order={3}>
        {texts.length > 0 ? formatCount(texts.length, 'thing') : 'Nothing'} to check
      </Title>
      {texts.length === 0 && (
        <Callout tone="food" icon={IoCheckmarkCircle}>
          No tagged allergen conflicts, empty days or days far from target.
        </Callout>
      )}
      {texts.map(({ tone, title, message, link }, index) => (
        <Callout
          key={index}
          tone={tone}
          icon={tone === 'danger' ? IoWarning : undefined}
          title={title}
        >
          {message}
          {link && (
            <Anchor
              component="button"
              type="button"
              c={tone}
              className={classes.link}
              onClick={() => followLink(link)}
            >
              {link.label}
              <IoChevronForward />
            </Anchor>
          )}
        </Callout>
      ))}
    </Stack>
  );
}
