// Base64 for react-native-fs, which takes no binary data. Both steps run inside Hermes, with no loop over the bytes.

// Each byte becomes one argument, and Hermes keeps arguments on its register stack.
const BYTES_PER_CALL = 8192

export const encode_base64 = (bytes) => {
  let binary = ''
  for (let offset = 0; offset < bytes.length; offset += BYTES_PER_CALL) {
    binary += String.fromCharCode.apply(null, bytes.subarray(offset, offset + BYTES_PER_CALL))
  }
  return btoa(binary)
}
