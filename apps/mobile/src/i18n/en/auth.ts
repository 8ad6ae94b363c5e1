export const auth = {
  welcome: {
    tagline: 'Menopause support,\nplanned with your clinic.',
    plan: 'Meals and movement for you',
    progress: 'Progress at your own pace',
    careTeam: 'Your care team, close by',
    invitation: 'I have an invitation',
    signIn: 'Already joined? Sign in',
  },
  signIn: {
    title: 'Sign in',
    subtitle: 'Use the email address your clinic has for you. No password is needed.',
    email: 'Email',
    emailError: 'Enter an email address, like name@example.com.',
    code: '8-character code',
    codeHint: 'It’s in your invitation or sign-in email.',
    codeError: 'Enter the code from your email.',
    submit: 'Sign in',
    requestCode: 'Email me a code',
    codeRequested: 'Check your email',
    codeRequestedDetail:
      'If your clinic has {{email}} on file, a code is on its way. It works for 10 minutes.',
    checkCode: 'Already a patient? Check your email address and code, or ask for a new code.',
  },
} as const;
