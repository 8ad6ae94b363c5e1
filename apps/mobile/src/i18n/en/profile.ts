export const profile = {
  title: 'Profile',
  name: 'Name',
  birthDate: 'Birth date',
  chooseBirthDate: 'Choose a date',
  removeBirthDate: 'Remove birth date',
  optional: 'optional',
  units: 'Units',
  unitSystems: { metric: 'Metric', imperial: 'Imperial' },
  unitHints: {
    metric: 'Kilograms, centimeters and milliliters',
    imperial: 'Pounds, inches and fluid ounces',
  },
  height: 'Height',
  heightFields: {
    centimeters: { label: 'Height in centimeters', symbol: 'cm' },
    feet: { label: 'Height in feet', symbol: 'ft' },
    inches: { label: 'Height in inches', symbol: 'in' },
  },
  errors: {
    nameRequired: 'Enter your name.',
    height: 'Enter a height between {{min}} and {{max}}.',
  },
  emailNote: 'You sign in as {{email}}. To change it, contact {{clinicName}}.',
  saved: 'Your profile is saved.',
} as const;
