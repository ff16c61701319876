/// <reference types="expo/types" />

declare module '*.png' {
  const asset: number;
  export default asset;
}
