// Stored JSON that is absent, unreadable or malformed reads as an object without fields. Callers validate each field
// anyway, so this gives every kind of damage one code path.

export const parse_json_object = (text) => {
  try {
    // trim() also removes the byte order mark that some editors add.
    const value = JSON.parse(text.trim())
    return typeof value === 'object' && value !== null && !Array.isArray(value) ? value : {}
  } catch {
    return {}
  }
}

export const read_json_object = ({ files, path }) => files.read_text({ path }).then(parse_json_object, () => ({}))
