export const notices = {
  message: 'New message from {{name}}',
  offer: 'Offer update from {{name}}',
  connect: '{{name}} wants to connect',
  connected: "You're now connected with {{name}}",
  open: 'Open',
};
