export const cacheFolder = undefined;
