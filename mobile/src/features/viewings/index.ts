export { ConfirmViewingScreen, SuggestTimeScreen, ViewingScreen } from './ViewingScreens';
export { ProposeViewingScreen } from './ProposeViewingScreen';
export { UpcomingViewings } from './UpcomingViewings';
export { ViewingInChat } from './ViewingInChat';
export { useUpcomingViewings } from './useViewings';
