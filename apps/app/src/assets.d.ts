/** A bundled file: a module number on a device, an address on the web. */
declare module '*.ttf' {
  const asset: number | string;
  export default asset;
}
