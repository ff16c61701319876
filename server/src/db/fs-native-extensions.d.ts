// Pinned to a release without types, because later ones crash Node 20.
declare module 'fs-native-extensions' {
  export function tryLock(fileDescriptor: number): boolean;
}
