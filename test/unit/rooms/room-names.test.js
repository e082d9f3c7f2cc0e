import fc from 'fast-check'

import {
  count_characters, get_default_name, get_unique_name, limit_name, normalise_name, search_rooms
} from '#core/rooms/room-names.js'

const create_rooms = (...names) => names.map((name) => ({ name }))

describe('normalise_name', () => {
  test.each([
    ['trims spaces', '  Stairwell \u00a0', 'Stairwell'],
    ['keeps spaces inside the name', 'Hall  B', 'Hall  B'],
    ['composes the decomposed accents of macOS file names', 'E\u0301glise', '\u00c9glise'],
    ['turns a line break into one space', 'Great\r\nHall', 'Great Hall'],
    ['turns control characters into spaces', 'A\tB\u0000C\u2028D', 'A B C D'],
    ['drops an unpaired surrogate', 'Cave \ud83d', 'Cave'],
    ['drops a directional override', 'Hall \u202eB', 'Hall B'],
    ['keeps the joiner inside an emoji', '👩\u200d🎤', '👩\u200d🎤'],
    ['keeps characters that mean something in paths and JSON', '../a\\b "c" %20', '../a\\b "c" %20'],
    ['finds no name in invisible characters', ' \u200b\ufeff\u2060\n', ''],
    ['finds no name in soft hyphens, variation selectors and fillers', '\u00ad \ufe0f\u3164', ''],
    ['cuts to 40 characters', 'x'.repeat(41), 'x'.repeat(40)],
    ['trims a space that the cut exposes', `${'x'.repeat(39)} y`, 'x'.repeat(39)]
  ])('%s', (_, text, expected) => {
    expect(normalise_name(text)).toBe(expected)
  })
})

test('limit_name counts an emoji as one character', () => {
  expect(limit_name('🎸'.repeat(41))).toBe('🎸'.repeat(40))
})

test('limit_name keeps the trailing space of a name being typed', () => {
  expect(limit_name('Great ')).toBe('Great ')
})

describe('get_unique_name', () => {
  test.each([
    ['keeps an unused name', 'Hall', ['Cave'], 'Hall'],
    ['adds 2 to a used name', 'Hall', ['Hall'], 'Hall 2'],
    ['ignores case', 'école', ['ÉCOLE'], 'école 2'],
    ['takes the lowest free number', 'Hall', ['Hall', 'hall 2', 'Hall 4'], 'Hall 3'],
    ['keeps a number that is part of the name', 'Studio 54', ['Studio 54'], 'Studio 54 2'],
    ['shortens the name to fit the number', '🎸'.repeat(40), ['🎸'.repeat(40)], `${'🎸'.repeat(38)} 2`]
  ])('%s', (_, name, used_names, expected) => {
    expect(get_unique_name({ name, rooms: create_rooms(...used_names) })).toBe(expected)
  })
})

test('the default name takes the lowest free number', () => {
  expect(get_default_name({ rooms: create_rooms('room 1', 'Room 3') })).toBe('Room 2')
})

describe('search_rooms', () => {
  test.each([
    ['STAIR', 'Back stairwell'],
    ['eglise', 'Église'],
    ['église', 'Eglise'],
    ['lodz', 'Łódź'],
    ['grosser', 'Großer Saal'],
    ['istanbul', 'İstanbul'],
    ['andrew’s', "St Andrew's"],
    [' hall  great', 'Great Hall'],
    ['ЗАЛ', 'Большой зал'],
    ['ﾎｰﾑ', '地下鉄のホーム'],
    ['(a+', 'Plate (A+B)']
  ])('"%s" finds only "%s"', (query, name) => {
    expect(search_rooms({ rooms: create_rooms('Hall', name), query })).toEqual([{ name }])
  })

  test('a blank query finds every room', () => {
    expect(search_rooms({ rooms: create_rooms('Hall', 'Cave'), query: ' ' })).toHaveLength(2)
  })
})

describe('for any text', () => {
  const awkward_character = fc.constantFrom(' ', '\n', '\u0301', '\u200b', '\u200d', '\u202e', '\ud83d', '\udfb8', 'e')
  const any_character = fc.oneof(awkward_character, fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }))
  const any_text = fc.string({ unit: any_character, maxLength: 90, size: 'max' })
  const check_property = (predicate) => fc.assert(fc.property(any_text, predicate), { seed: 41, numRuns: 500 })

  test('the name has at most 40 characters', () => {
    check_property((text) => count_characters(normalise_name(text)) <= 40)
  })

  test('normalising twice changes nothing', () => {
    check_property((text) => normalise_name(normalise_name(text)) === normalise_name(text))
  })

  test('the name survives encoding as UTF-8', () => {
    check_property((text) => Buffer.from(normalise_name(text)).toString() === normalise_name(text))
  })

  test('saving the name 12 times gives 12 different valid names', () => {
    check_property((text) => {
      const name = normalise_name(text)
      fc.pre(name !== '')
      const rooms = []
      while (rooms.length < 12) rooms.push({ name: get_unique_name({ name, rooms }) })
      const valid_rooms = rooms.filter((room) => normalise_name(room.name) === room.name)
      return new Set(valid_rooms.map((room) => room.name.toLowerCase())).size === 12
    })
  })
})
