export { pagesQuery, routeQuery, storeRead, useAction, usePages, useRead, type PagedRead } from './hooks';
export { keys } from './keys';
export { trueOutcomeOf } from './lostReplies';
export { NoReply, Problem, sessionEnded, toProblem } from './problem';
export { isReading, queryClient, refreshEverything, refreshTopics } from './queryClient';
export { announceReconnection, followReconnections, onReconnect } from './reconnection';
export { request, signRequestsWith, type RequestInput } from './request';
export { restoreSavedCache } from './savedCache';
export { onServerClockChange, serverNow } from './serverClock';
