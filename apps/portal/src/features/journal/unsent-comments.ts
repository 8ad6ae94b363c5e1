import type { JournalCommentInput } from '@sorrel/contracts';

type CommentsByEntryId = Map<string, JournalCommentInput>;

/** Unsent text outlives its form, so that staff can check another tab while writing. */
const commentsByPatientId = new Map<string, CommentsByEntryId>();

export function getUnsentComments(patientId: string): CommentsByEntryId {
  const comments = commentsByPatientId.get(patientId) ?? new Map<string, JournalCommentInput>();
  commentsByPatientId.set(patientId, comments);
  return comments;
}

export function hasUnsentComments(): boolean {
  return [...commentsByPatientId.values()].some((comments) => comments.size > 0);
}
