export { backoffMs } from './backoff';
export { goBack } from './navigation';
export { followDeviceState, useIsOnline } from './network';
export { observable, useObserved, type Observable } from './observable';
export { openDeviceSettings } from './openSettings';
export { formatAge, formatDay, formatInstant } from './time';
