// The text decoder takes a global Buffer to mean Node, and then trusts Expo's TextDecoder with UTF-16. A phone has none.
jest.mock('@exodus/bytes/encoding.js', () => {
  const { Buffer } = globalThis;
  Object.assign(globalThis, { Buffer: undefined });
  try {
    return jest.requireActual('@exodus/bytes/encoding.js');
  } finally {
    Object.assign(globalThis, { Buffer });
  }
});
