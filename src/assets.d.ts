// Metro resolves an asset import to a value that only image and font APIs interpret.
declare module '*.png' {
  const asset: number;
  export default asset;
}

declare module '*.webp' {
  const asset: number;
  export default asset;
}
