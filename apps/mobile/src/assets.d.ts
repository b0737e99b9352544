// On the web Metro turns an imported asset into its address, and on phones into a number for expo-asset.
declare module '*.wasm' {
  const address: string;
  export default address;
}

declare module '*.ttf' {
  const address: string;
  export default address;
}
