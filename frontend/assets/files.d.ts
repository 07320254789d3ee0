declare module '*.png' {
  const asset: number;
  export default asset;
}

/** Imported only on the web, where a file is its address. */
declare module '*.ttf' {
  const address: string;
  export default address;
}
