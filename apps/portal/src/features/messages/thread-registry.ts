import type { ChatThread } from '@sorrel/client';

/** Threads outlive their tab, so leaving it neither discards a draft nor interrupts a send. */
export const threadsByPatientId = new Map<string, ChatThread>();
