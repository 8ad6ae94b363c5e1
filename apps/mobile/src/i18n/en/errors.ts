export const errors = {
  network: 'We can’t reach your clinic. Check your connection and try again.',
  timeout: 'This is taking too long. Check your connection and try again.',
  unavailable: 'Your clinic’s service isn’t available right now. Try again in a moment.',
  rateLimited: 'Too many tries. Wait a few minutes and try again.',
  notPatient: 'This app is for current clinic patients. Contact your clinic.',
  sessionExpired: 'You were signed out. Sign in again to continue.',
  invalidInput: 'Something you entered wasn’t accepted. Check it and try again.',
  tooLarge: 'This is too large to send.',
  notFound: 'This is no longer available.',
  storage: 'This wasn’t saved. Free up some space on your device and try again.',
  link: 'This link couldn’t be opened.',
  unknown: 'Something went wrong. Try again.',
} as const;
