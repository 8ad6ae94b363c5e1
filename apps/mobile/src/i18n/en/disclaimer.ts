export const disclaimer = {
  title: 'Before you begin',
  summary:
    'Sorrel supports your wellness plan. It does not diagnose or treat. Talk to your doctor before making any medical decision.',
  introduction: '{{clinicName}} uses Sorrel to share your wellness plan.',
  medicalAdvice: 'Not medical advice',
  emergencies: 'Not for emergencies',
  emergenciesDetail:
    'Your care team may not see what you write right away. In an emergency, call your local emergency number.',
  sharing: 'Shared with your care team',
  sharingDetail: 'Your care team can see your logs, journal and messages.',
  accept: 'I understand and accept',
  decline: 'Not now',
} as const;
