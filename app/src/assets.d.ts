/** Metro resolves an asset to a value that `Image`, expo-font and expo-asset accept. */
declare module '*.png' {
  const asset: number;
  export default asset;
}
