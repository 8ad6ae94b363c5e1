import { Button, Group, Textarea } from '@mantine/core';
import { journalCommentInputSchema, type JournalEntry } from '@sorrel/contracts';
import { useRef, type ReactNode } from 'react';

import { useCreateCommentMutation } from '../../api/records';
import { Form } from '../../forms/form';
import { useSchemaForm } from '../../forms/use-schema-form';
import { usePatient, usePatientFirstName } from '../patient-detail/use-patient';
import { getUnsentComments } from './unsent-comments';

export function CommentForm({ entry }: { entry: JournalEntry }): ReactNode {
  const patient = usePatient();
  const firstName = usePatientFirstName();
  const inputRef = useRef<HTMLTextAreaElement>(null);
  const unsentComments = getUnsentComments(patient.id);
  const createComment = useCreateCommentMutation(patient.id, entry.id);
  const form = useSchemaForm({
    schema: journalCommentInputSchema,
    initialValues: { body: unsentComments.get(entry.id)?.body ?? '' },
    onSubmit: async ({ body }) => {
      // The button is disabled while it submits, which would drop the keyboard focus.
      inputRef.current?.focus();
      await createComment.mutateAsync({ id: unsentComments.get(entry.id)?.id, body });
      unsentComments.delete(entry.id);
      form.setValues({ body: '' });
    },
  });
  const hasText = form.values.body !== '';

  // The id changes only with the text, so a retry after a lost response adds no second comment.
  form.watch('body', ({ value }) => {
    if (value.trim() === '') unsentComments.delete(entry.id);
    else unsentComments.set(entry.id, { id: crypto.randomUUID(), body: value });
  });

  return (
    <Form form={form}>
      <Group gap="xs" align="flex-start" wrap="nowrap">
        <Textarea
          ref={inputRef}
          aria-label={`Comment on ${entry.title}`}
          placeholder={`Write a comment to ${firstName}`}
          autosize
          flex={1}
          readOnly={form.submitting}
          {...form.getInputProps('body')}
        />
        <Button type="submit" variant={hasText ? 'filled' : 'light'} loading={form.submitting}>
          Send
        </Button>
      </Group>
    </Form>
  );
}
