export const APP_NAME = 'MoveMatch';
