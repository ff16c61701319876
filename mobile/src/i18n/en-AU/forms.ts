export const forms = {
  draft: {
    notice: "This is a draft from last time. It hasn't been saved or sent.",
    unanswered: "You sent this last time, but we didn't hear back. It may have gone through.",
    discard: 'Discard draft',
  },
  noReply: "We didn't hear back, so this may not have gone through. Please try again.",
  stillSending: {
    title: 'This is still being sent',
    message: "Leaving won't stop it. We'll tell you if it doesn't go through.",
    confirmLabel: 'Leave',
    cancelLabel: 'Wait',
  },
  unanswered: {
    title: "We didn't hear back",
    message: 'What you sent may or may not have been saved. Stay and try again to be sure.',
    confirmLabel: 'Leave anyway',
    cancelLabel: 'Stay',
  },
};
