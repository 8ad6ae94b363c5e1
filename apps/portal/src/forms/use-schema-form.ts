import { useForm, type UseFormReturnType } from '@mantine/form';
import { randomId } from '@mantine/hooks';
import { useState, type SubmitEventHandler } from 'react';
import type * as z from 'zod';

import { describeError } from '../api/describe-error';
import { validateWithSchema } from './validate-with-schema';

interface SchemaFormOptions<Values, Output> {
  schema: z.ZodType<Output>;
  initialValues: Values;
  /** Receives the parsed values. A rejection is shown in the form, which keeps its input. */
  onSubmit: (output: Output) => Promise<void> | void;
  /** Replaces the default message for a failure that belongs to no field. */
  describeSubmitError?: (error: unknown) => string;
}

export interface FormSubmission {
  handleSubmit: SubmitEventHandler<HTMLFormElement>;
  /** A failure that belongs to no field. */
  submitError: string | null;
  submitting: boolean;
  isDirty: () => boolean;
}

/** Mantine's `useForm`, validated by a contract schema and by the server's field errors. */
export function useSchemaForm<Values extends Record<string, unknown>, Output>({
  schema,
  initialValues,
  onSubmit,
  describeSubmitError = (error) => describeError(error).message,
}: SchemaFormOptions<Values, Output>): UseFormReturnType<Values> & FormSubmission {
  const [submitError, setSubmitError] = useState<string | null>(null);
  // Without a unique name, `getInputNode` finds a field of the page's first form.
  const [name] = useState(() => randomId());
  const form = useForm<Values>({
    name,
    initialValues,
    validate: (values) => validateWithSchema(schema, values),
  });

  function focusFirstError(fieldMessages: object): void {
    const [path] = Object.keys(fieldMessages);
    if (path) form.getInputNode(path)?.focus();
  }

  async function submitValues(values: Values): Promise<void> {
    setSubmitError(null);
    try {
      await onSubmit(schema.parse(values));
    } catch (error) {
      const { fieldMessages } = describeError(error);
      form.setErrors(fieldMessages);
      focusFirstError(fieldMessages);
      const hasFieldError = Object.keys(fieldMessages).some((path) => path in values);
      if (!hasFieldError) setSubmitError(describeSubmitError(error));
    }
  }

  return { ...form, submitError, handleSubmit: form.onSubmit(submitValues, focusFirstError) };
}
