/** Metro copies the file into the build, and gives its address. */
declare module '*.wasm' {
  const address: string;
  export default address;
}
