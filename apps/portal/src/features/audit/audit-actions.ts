import type { AuditAction } from '@sorrel/contracts';

export const AUDIT_ACTION_LABELS: Record<AuditAction, string> = {
  'patient.list': 'Viewed the patient list',
  'patient.read': 'Viewed details',
  'patient.invite': 'Sent an invitation',
  'patient.update': 'Edited details',
  'patient.assign': 'Changed the care team',
  'patient.deactivate': 'Deactivated the patient',
  'patient.reactivate': 'Reactivated the patient',
  'plan.read': 'Viewed the plan',
  'plan.save': 'Saved a plan draft',
  'plan.discard': 'Discarded a plan draft',
  'plan.publish': 'Published a plan',
  'logs.read': 'Viewed logs',
  'journal.read': 'Viewed the journal',
  'journal.comment': 'Commented on the journal',
  'messages.read': 'Viewed messages',
  'messages.send': 'Sent a message',
  'photo.read': 'Viewed a photo',
  'photo.upload': 'Uploaded a photo',
};

export function isReadAction(action: AuditAction): boolean {
  return action.endsWith('.read') || action.endsWith('.list');
}
