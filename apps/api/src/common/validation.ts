import { getFieldErrors } from '@sorrel/contracts';
import type * as z from 'zod';

import { ApiException } from './api-exception';

const MAX_REPORTED_ISSUE_COUNT = 20;

export function describeIssues(issues: readonly z.core.$ZodIssue[]): string {
  return issues.map((issue) => `${issue.path.join('.') || 'input'}: ${issue.message}`).join('; ');
}

export function createValidationException(issues: readonly z.core.$ZodIssue[]): ApiException {
  const reportedIssues = issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
  return new ApiException(
    'validation_failed',
    describeIssues(reportedIssues),
    getFieldErrors(reportedIssues),
  );
}

/** For rules that depend on stored data or the clock, which a schema cannot check. */
export function createFieldException(field: string, code: string, message: string): ApiException {
  return new ApiException('validation_failed', `${field}: ${message}`, { [field]: code });
}

export function assertRevision(revision: number, currentRevision: number): void {
  if (revision !== currentRevision) {
    throw new ApiException(
      'revision_conflict',
      `revision is ${revision}, but the current revision is ${currentRevision}`,
    );
  }
}
