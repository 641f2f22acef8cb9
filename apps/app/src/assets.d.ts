/** A bundled file: a module number on a device, an address on the web. */
declare module '*.ttf' {
  const asset: number | string;
  export default asset;
}

declare module '*.wasm' {
  const address: string;
  export default address;
}
