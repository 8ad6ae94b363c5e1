import type { JournalCommentInput } from '@sorrel/contracts';

/** Unsent text outlives its form, so that staff can check another tab while writing. */
export const unsentComments = new Map<string, JournalCommentInput>();

export function hasUnsentComments(): boolean {
  return [...unsentComments.values()].some(({ body }) => body.trim() !== '');
}
