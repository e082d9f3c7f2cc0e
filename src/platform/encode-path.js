// Percent-encodes a file path for use in a URI. Shared files are named after rooms, so '#', '?' and '%' do occur.

export const encode_path = (path) => path.split('/').map(encodeURIComponent).join('/')
