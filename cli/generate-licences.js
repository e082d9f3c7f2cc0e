// Collects the licence of every production dependency and of the fonts into the list that About shows.

import { readdirSync, readFileSync, writeFileSync } from 'node:fs'

const OUTPUT_PATH = 'src/views/pages/about/licences.json'

const read_json = (path) => JSON.parse(readFileSync(path, 'utf8'))

// Joins hard-wrapped lines and drops ruled ones, so that the text reflows at a phone's width.
const read_licence_text = (path) => readFileSync(path, 'utf8')
  .replace(/^-{4,}\s*$/gm, '')
  .split(/\n\s*\n/)
  .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
  .filter(Boolean)
  .join('\n\n')

const describe_package = (name) => {
  const directory = `node_modules/${name}`
  const { license: licence, author } = read_json(`${directory}/package.json`)
  const file_name = readdirSync(directory).find((entry) => /^licen[cs]e/i.test(entry))
  const text = file_name
    ? read_licence_text(`${directory}/${file_name}`)
    : `By ${author.replace(/ [<(].*/, '')} and contributors, under the ${licence} licence.`
  return { name, licence, text }
}

const font_licence = read_licence_text('assets/fonts/OFL.txt')
const fonts = { name: 'Commit Mono, Departure Mono', licence: 'OFL-1.1', text: font_licence }
const packages = Object.keys(read_json('package.json').dependencies).map(describe_package)
writeFileSync(OUTPUT_PATH, `${JSON.stringify([fonts, ...packages], null, 2)}\n`)
