import { Box, Group, Stack, Text, Title } from '@mantine/core';
import type { JournalComment, JournalEntry } from '@sorrel/contracts';
import { formatDateTime, getMood, type Mood } from '@sorrel/domain';
import type { ReactNode } from 'react';

import { Avatar } from '../../components/avatar';
import { Card } from '../../components/card';
import { Pill } from '../../components/pill';
import { usePatient } from '../patient-detail/use-patient';
import { CommentForm } from './comment-form';
import classes from './journal-entry-card.module.css';
import { MoodTile } from './mood-tile';

const MOOD_LABELS: Record<Mood['name'], string> = {
  veryLow: 'Feeling very low',
  low: 'Feeling low',
  okay: 'Feeling okay',
  good: 'Feeling good',
  great: 'Feeling great',
};

function CommentItem({ comment }: { comment: JournalComment }): ReactNode {
  const { timeZone } = usePatient();
  return (
    <li className={classes.comment}>
      <Avatar name={comment.staffName} size={36} />
      <div className={classes.bubble}>
        <Text size="xs" c="dimmed" mb={2}>
          <b>{comment.staffName}</b> · {formatDateTime(comment.createdAt, timeZone)}
        </Text>
        <Text className={classes.body}>{comment.body}</Text>
      </div>
    </li>
  );
}

export function JournalEntryCard({ entry }: { entry: JournalEntry }): ReactNode {
  const { timeZone } = usePatient();
  const mood = getMood(entry.mood);

  return (
    <Card>
      <article aria-label={entry.title} className={classes.entry}>
        <Stack gap="sm">
          <Group gap="sm" wrap="nowrap" align="flex-start">
            <MoodTile mood={mood} />
            <Box miw={0}>
              <Title order={3} size="h4">
                {entry.title}
              </Title>
              <Text c="dimmed">
                {formatDateTime(entry.createdAt, timeZone)} · {MOOD_LABELS[mood.name]}
              </Text>
            </Box>
          </Group>
          {entry.body && (
            <Text size="lg" className={classes.body}>
              {entry.body}
            </Text>
          )}
          {entry.tags.length > 0 && (
            <Group gap={6}>
              {[...new Set(entry.tags)].map((tag) => (
                <Pill key={tag}>{tag}</Pill>
              ))}
            </Group>
          )}
        </Stack>
        <div className={classes.discussion}>
          <ul aria-label="Comments" aria-live="polite" className={classes.comments}>
            {entry.comments.map((comment) => (
              <CommentItem key={comment.id} comment={comment} />
            ))}
          </ul>
          <CommentForm entry={entry} />
        </div>
      </article>
    </Card>
  );
}
