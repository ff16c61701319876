export { haptics } from './haptics';
export { memberName } from './names';
export { goBack } from './navigation';
export { followDeviceState, untilDoneOrOffline, useIsOnline } from './network';
export { observable, useObserved } from './observable';
export { openDeviceSettings } from './openSettings';
export { formatAge, formatDay, formatInstant } from './time';
export { useIsAppInFront } from './useIsAppInFront';
export { useWhenInFront } from './useWhenInFront';
