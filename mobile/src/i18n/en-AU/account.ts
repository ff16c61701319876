export const account = {
  name: {
    title: 'Name',
    first: 'First name',
    initial: 'Last initial',
    initialHint: 'Leave blank for someone with one name.',
    note: 'Other members see this. Once your identity is verified, only our staff can change it.',
    verified:
      'Other members know you as {{name, fullStop}} You are verified under that name, so only our staff can correct it.',
    submit: 'Save name',
    saved: 'Name saved.',
  },
  email: {
    label: 'Email',
    unconfirmed: 'Email (not confirmed)',
    title: 'Change email',
    note: 'You sign in with this address. Other members never see it.',
    password: 'Your password',
    submit: 'Save email',
    saved: 'Email saved.',
  },
  confirm: {
    title: 'Confirm your email',
    why: 'Until you confirm that this address is yours, we send it only codes, and no news of your move.',
    code: 'Confirmation code',
    codeHint: 'The 8 digits in our email. They work for a day.',
    submit: 'Confirm',
    send: 'Send me a code',
    sent: "A code is on its way. If you can't see it, look in your junk mail.",
    wrong: 'Use a different address',
    done: 'Your email is confirmed.',
  },
  removedPhoto: { title: 'Our staff removed one of your photos', read: 'OK' },
};
