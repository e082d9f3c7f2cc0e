import { readFileSync } from 'node:fs'
import { basename } from 'node:path'

import { PNG } from 'pngjs'

import { list_files, read_text } from './support/native-files.js'

const CATALOGUE_DIRECTORY = 'ios/Afterroom/Images.xcassets'

const read_png = (path) => PNG.sync.read(readFileSync(path))

test.each(['AppIcon.appiconset', 'LaunchMark.imageset'])('%s lists exactly the images that it holds', (name) => {
  const directory = `${CATALOGUE_DIRECTORY}/${name}`
  const { images } = JSON.parse(read_text(`${directory}/Contents.json`))

  expect(images.map(({ filename }) => filename).sort())
    .toEqual(list_files(directory).filter((path) => path.endsWith('.png')).map((path) => basename(path)))
})

test('the App Store icon is 1024 pixels square and has no alpha channel', () => {
  const { width, height, alpha } = read_png(`${CATALOGUE_DIRECTORY}/AppIcon.appiconset/icon.png`)

  expect({ width, height, alpha }).toEqual({ width: 1024, height: 1024, alpha: false })
})

test('the adaptive icon\'s curve lies inside the circle of 66 dp that every launcher shows', () => {
  const { width, data } = read_png('android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_monochrome.png')
  const dp_per_px = 108 / width
  let max_radius_px = 0
  for (let index = 0; index < width * width; index++) {
    const radius_px = Math.hypot(index % width - width / 2, Math.floor(index / width) - width / 2)
    if (data[index * 4 + 3] > 0) max_radius_px = Math.max(max_radius_px, radius_px)
  }

  expect(max_radius_px).toBeGreaterThan(0)
  expect(max_radius_px * dp_per_px).toBeLessThanOrEqual(33)
})
