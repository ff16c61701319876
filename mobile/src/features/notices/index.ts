export { NeedsAnswer } from './NeedsAnswer';
export { UnsubscribeScreen } from './UnsubscribeScreen';
export { UpdatesButton } from './UpdatesButton';
export { UpdatesScreen } from './UpdatesScreen';
export { useNotices } from './useNotices';
export { useSeenNotices } from './useSeenNotices';
