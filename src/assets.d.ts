/** Metro resolves an imported image to its index in the asset registry. */
declare module '*.png' {
  const assetId: number;
  export default assetId;
}
