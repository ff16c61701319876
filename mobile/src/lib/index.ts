export { memberName } from './names';
export { goBack, useDrawAhead, usePush } from './navigation';
export { followDeviceState, untilDoneOrOffline, useIsOnline } from './network';
export { observable, useObserved } from './observable';
export { openDeviceSettings } from './openSettings';
export { standInAt } from './standIn';
export { formatAge, formatDay, formatInstant } from './time';
export { useWhenInFront } from './useWhenInFront';
export { whenIdle } from './whenIdle';
