export const verification = {
  title: 'Verify identity',
  status: { none: 'Not verified', pending: 'Pending', verified: 'Verified', rejected: 'Rejected' },
  why: {
    title: 'Everyone here is checked',
    message:
      'Verifying unlocks your matches, chat and offers. Only our staff see what you send, and both photos are destroyed as soon as they decide.',
  },
  legalName: 'Legal name',
  legalNameHint: 'Your full name, as it is on your ID.',
  dob: 'Date of birth',
  dobHint: 'Members must be {{age}} or over.',
  dobMissing: 'Enter your date of birth.',
  idImage: {
    label: 'Photo ID',
    hint: 'A current driver licence, passport or photo card. Lay it flat, with all four corners showing.',
    take: 'Photograph your ID',
    retake: 'Retake ID photo',
    missing: 'Take a photo of your ID.',
  },
  selfie: {
    label: 'Selfie',
    hint: 'Face the camera in good light, without a hat or sunglasses.',
    take: 'Take a selfie',
    retake: 'Retake selfie',
    missing: 'Take a selfie.',
  },
  submit: 'Submit for review',
  later: 'Later',
  doLater: 'Do this later',
  toMatches: 'Go to Matches',
  leave: {
    title: 'Leave without sending?',
    message: "To protect you, we don't keep ID details on this device. You would need to enter them again.",
    confirmLabel: 'Leave',
    cancelLabel: 'Keep going',
  },
  pending: {
    title: "We're checking your details",
    message: 'Your matches will unlock by themselves once a staff member has approved your ID.',
    sent: 'Sent',
  },
  verified: {
    title: 'Your identity is verified',
    message: 'You can see your matches, chat and make offers. Your ID photo and selfie have been destroyed.',
  },
  rejected: {
    again_one: 'Please send new photos. You have {{count}} attempt left.',
    again_other: 'Please send new photos. You have {{count}} attempts left.',
  },
  locked: {
    title: "Let's sort this out together",
    message: 'After {{count}} rejections, a staff member needs to reopen your check. Contact us and we will help.',
  },
};
