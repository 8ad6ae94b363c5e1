import { ApiError } from '@sorrel/client';
import { expect, it } from 'vitest';

import { describeError } from './describe-error';

it.each([new TypeError('x is undefined'), new ApiError('internal_error', 'Query failed')])(
  'hides the technical message of %s',
  (error) => {
    expect(describeError(error).message).toBe('Something went wrong. Try again.');
  },
);

it('attaches a duplicate address to the email field', () => {
  const { fieldMessages } = describeError(new ApiError('email_in_use', 'email is in use'));

  expect(fieldMessages).toEqual({ email: 'This email address is already in use.' });
});

it('describes known and unknown field codes', () => {
  const fieldErrors = { name: 'too_big', 'items.0.id': 'duplicate_id' };

  const { fieldMessages } = describeError(new ApiError('validation_failed', '', fieldErrors));

  expect(fieldMessages).toEqual({
    name: 'This is too long or too large.',
    'items.0.id': 'Check this value.',
  });
});
