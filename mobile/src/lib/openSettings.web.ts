export const openDeviceSettings = null;
