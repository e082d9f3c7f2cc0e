// The rules for room names, and search by name. Lengths count Unicode code points, so a cut never splits a surrogate
// pair.

export const MAX_NAME_LENGTH = 40

// eslint-disable-next-line no-control-regex -- pasted text and file names contain tabs and line breaks
const CONTROL_CHARACTERS = /[\u0000-\u001f\u007f-\u009f\u2028\u2029]+/g
// An unpaired surrogate cannot be written as UTF-8. A directional override would reorder the text around the name.
const FORBIDDEN_CHARACTER = /^[\ud800-\udfff\u202a-\u202e\u2066-\u2069]$/
// Zero-width characters are trimmed like spaces. Inside a name, they join emoji.
const BLANK_EDGES = /^[\s\u200b-\u200f\u2060]+|[\s\u200b-\u200f\u2060]+$/g
// Soft hyphens, variation selectors and the Hangul and Braille fillers draw nothing either.
const VISIBLE_CHARACTER = /[^\ufe00-\ufe0f\s\u00ad\u115f\u1160\u200b-\u200f\u2060-\u2064\u2800\u3164\uffa0]/

const COMBINING_ACCENTS = /[\u0300-\u036f]/g
// What Unicode decomposition leaves unchanged, including the quotation marks that the iOS keyboard substitutes.
const SEARCH_EQUIVALENTS = {
  ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ł: 'l', ı: 'i', ς: 'σ', '‘': "'", '’': "'", '“': '"', '”': '"'
}
const CHARACTERS_WITH_EQUIVALENTS = new RegExp(`[${Object.keys(SEARCH_EQUIVALENTS).join('')}]`, 'g')

const truncate_text = (text, character_count) =>
  text.length <= character_count ? text : Array.from(text).slice(0, character_count).join('')

const trim_text = (text) => text.replace(BLANK_EDGES, '')

export const count_characters = (text) => Array.from(text).length

export const limit_name = (text) => truncate_text(text, MAX_NAME_LENGTH)

// Returns the name that `text` is stored as, or '' if nothing visible is left.
export const normalise_name = (text) => {
  const characters = Array.from(text.replace(CONTROL_CHARACTERS, ' '))
  const clean_text = characters.filter((character) => !FORBIDDEN_CHARACTER.test(character)).join('')
  const name = trim_text(limit_name(trim_text(clean_text.normalize('NFC'))))
  return VISIBLE_CHARACTER.test(name) ? name : ''
}

const get_lower_case_names = (rooms) => new Set(rooms.map((room) => room.name.toLowerCase()))

// Returns `name`, or `name` with the lowest number from 2 that no room in `rooms` has. `name` must be normalised.
export const get_unique_name = ({ name, rooms }) => {
  const used_names = get_lower_case_names(rooms)
  let base_name = name
  let unique_name = name
  for (let number = 2; used_names.has(unique_name.toLowerCase()); number++) {
    const suffix = ` ${number}`
    base_name = truncate_text(base_name, MAX_NAME_LENGTH - suffix.length).trimEnd()
    unique_name = base_name + suffix
  }
  return unique_name
}

export const get_default_name = ({ rooms }) => {
  const used_names = get_lower_case_names(rooms)
  let number = 1
  while (used_names.has(`room ${number}`)) number++
  return `Room ${number}`
}

const fold_text = (text) => text
  .normalize('NFKD')
  .toLowerCase()
  .replace(COMBINING_ACCENTS, '')
  .replace(CHARACTERS_WITH_EQUIVALENTS, (character) => SEARCH_EQUIVALENTS[character])

// A search runs on every keystroke, so each list of rooms is folded once. Its names, which hold no line break, are
// folded as one string: Hermes calls into the platform for every Unicode operation.
const folded_names_by_list = new WeakMap()

const get_folded_names = (rooms) => {
  if (!folded_names_by_list.has(rooms)) {
    folded_names_by_list.set(rooms, fold_text(rooms.map((room) => room.name).join('\n')).split('\n'))
  }
  return folded_names_by_list.get(rooms)
}

// Returns the rooms whose name contains every word of `query`, ignoring case and accents.
export const search_rooms = ({ rooms, query }) => {
  const words = fold_text(query).match(/\S+/g)
  if (words === null) return rooms
  const folded_names = get_folded_names(rooms)
  return rooms.filter((_, index) => words.every((word) => folded_names[index].includes(word)))
}
