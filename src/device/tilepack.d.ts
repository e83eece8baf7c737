declare module '*.tilepack' {
  const assetModule: number;
  export default assetModule;
}
