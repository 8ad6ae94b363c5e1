import type * as z from 'zod';

import { describeFieldCode } from '../api/describe-error';

const REQUIRED_MESSAGE = 'Fill in this field.';

function describeMaximum({ origin, maximum }: z.core.$ZodIssueTooBig): string {
  const limit = maximum.toLocaleString('en-US');
  if (origin === 'string') return `Use ${limit} characters or fewer.`;
  if (origin === 'array') return `Add no more than ${limit}.`;
  return `Enter ${limit} or less.`;
}

function describeMinimum({ origin, minimum }: z.core.$ZodIssueTooSmall): string {
  const limit = minimum.toLocaleString('en-US');
  if (origin === 'string') return REQUIRED_MESSAGE;
  if (origin === 'array') return `Add at least ${limit}.`;
  return `Enter ${limit} or more.`;
}

function describeIssue(issue: z.core.$ZodIssue): string {
  switch (issue.code) {
    case 'too_big':
      return describeMaximum(issue);
    case 'too_small':
      return describeMinimum(issue);
    case 'invalid_type':
      if (issue.expected === 'int') return 'Enter a whole number.';
      return issue.expected === 'number' ? 'Enter a number.' : REQUIRED_MESSAGE;
    case 'invalid_format':
      if (issue.format === 'email') return 'Enter an email address, like name@example.com.';
      if (issue.format === 'url') return 'Enter a link that starts with https://.';
      return describeFieldCode(issue.code);
    case 'custom':
      return describeFieldCode(String(issue.params?.code));
    default:
      return describeFieldCode(issue.code);
  }
}

/** Returns the first problem of each field in staff's words, keyed by dotted path. */
export function validateWithSchema(schema: z.ZodType, values: unknown): Record<string, string> {
  const fieldMessages: Record<string, string> = {};
  for (const issue of schema.safeParse(values).error?.issues ?? []) {
    // A list of strings, such as `allergens`, is one input, so its elements share one message.
    const path = typeof issue.path.at(-1) === 'number' ? issue.path.slice(0, -1) : issue.path;
    fieldMessages[path.join('.')] ??= describeIssue(issue);
  }
  return fieldMessages;
}
