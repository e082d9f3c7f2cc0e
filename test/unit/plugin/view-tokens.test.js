// The plug-in's SwiftUI view repeats the app's colours and font names, since it cannot import JavaScript.

import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

import { ACCENT_COLORS, DISPLAY_BACKGROUND, PAGE_COLORS } from '#styles/colors.js'

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../../..')

const read_swift = (name) => readFileSync(path.join(REPOSITORY_DIRECTORY, 'ios/AfterroomPlugin', name), 'utf8')

const convert_to_snake_case = (name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)

const color_source = read_swift('ColorTokens.swift')
const swift_colors = Object.fromEntries(
  [...color_source.matchAll(/let (\w+) = ColorToken\(light: 0x(\w+), dark: 0x(\w+)\)/g)]
    .map(([, name, light, dark]) => [convert_to_snake_case(name), { light: `#${light}`, dark: `#${dark}` }])
)

test("the plug-in has the app's page colours and all of its accents", () => {
  const page_colors = ['background', 'surface_elevated', 'text', 'text_secondary', 'border']
    .map((role) => [role, { light: PAGE_COLORS.light[role], dark: PAGE_COLORS.dark[role] }])

  expect(swift_colors).toEqual({ ...Object.fromEntries(page_colors), ...ACCENT_COLORS })
})

test.each(Object.keys(ACCENT_COLORS))('the stored accent "%s" selects the colour of that name', (accent) => {
  expect(color_source).toContain(`"${accent}": ${accent}`)
})

test("the plug-in's display has the app's background", () => {
  expect(color_source).toContain(`displayBackground: UInt32 = ${DISPLAY_BACKGROUND.replace('#', '0x')}`)
})

test('the plug-in names exactly the bundled fonts', () => {
  const file_names = [...read_swift('Fonts.swift').matchAll(/let \w+ = "(.+)"/g)].map(([, name]) => `${name}.otf`)
  const bundled_files = readdirSync(path.join(REPOSITORY_DIRECTORY, 'assets/fonts'))

  expect(file_names.sort()).toEqual(bundled_files.filter((name) => name.endsWith('.otf')).sort())
})
