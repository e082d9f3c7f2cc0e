// Renders the app icons and the launch marks into the iOS and Android projects.

import { mkdirSync, writeFileSync } from 'node:fs'
import { dirname } from 'node:path'

import { Resvg } from '@resvg/resvg-js'
import { PNG } from 'pngjs'

import {
  CANVAS_SIZE, GREY, ORANGE, draw_display, draw_signal, draw_silhouette, draw_tile, fill_canvas, scale_about_centre
} from './icons/artwork.js'

const IOS_ICON_DIRECTORY = 'ios/Afterroom/Images.xcassets/AppIcon.appiconset'
const IOS_MARK_DIRECTORY = 'ios/Afterroom/Images.xcassets/LaunchMark.imageset'
const ANDROID_DIRECTORY = 'android/app/src/main/res'

const MARK_SIZE_PT = 96
const PNG_COLOUR_TYPE_RGB = 2

// Only the highest density, xxxhdpi, is stored. Android scales it down for the others.
const ANDROID_PX_PER_DP = 4
const ADAPTIVE_LAYER_SIZE_DP = 108
const SPLASH_ICON_SIZE_DP = 288

// Keeps the signal inside the central 66 dp circle, which no launcher's mask cuts.
const ADAPTIVE_SIGNAL_SCALE = 0.58

const signal = draw_signal({ palette: ORANGE })

const describe_adaptive_layer = ({ name, content, scale }) => ({
  path: `${ANDROID_DIRECTORY}/mipmap-xxxhdpi/ic_launcher_${name}.png`,
  content: scale_about_centre({ content, scale }),
  size_px: ADAPTIVE_LAYER_SIZE_DP * ANDROID_PX_PER_DP
})

const IMAGES = [
  // The App Store refuses a main icon with an alpha channel. iOS draws its own background behind the dark variant.
  { path: `${IOS_ICON_DIRECTORY}/icon.png`, content: draw_display() + signal, is_opaque: true },
  { path: `${IOS_ICON_DIRECTORY}/icon-dark.png`, content: signal },
  {
    path: `${IOS_ICON_DIRECTORY}/icon-tinted.png`,
    content: fill_canvas('#000000') + draw_signal({ palette: GREY }),
    is_opaque: true
  },
  { path: `${IOS_MARK_DIRECTORY}/mark@2x.png`, content: draw_tile(), size_px: MARK_SIZE_PT * 2 },
  { path: `${IOS_MARK_DIRECTORY}/mark@3x.png`, content: draw_tile(), size_px: MARK_SIZE_PT * 3 },
  describe_adaptive_layer({ name: 'background', content: draw_display(), scale: 1 }),
  describe_adaptive_layer({ name: 'foreground', content: signal, scale: ADAPTIVE_SIGNAL_SCALE }),
  describe_adaptive_layer({ name: 'monochrome', content: draw_silhouette(), scale: ADAPTIVE_SIGNAL_SCALE }),
  {
    path: `${ANDROID_DIRECTORY}/drawable-xxxhdpi/splash_mark.png`,
    content: scale_about_centre({ content: draw_tile(), scale: MARK_SIZE_PT / SPLASH_ICON_SIZE_DP }),
    size_px: SPLASH_ICON_SIZE_DP * ANDROID_PX_PER_DP
  }
]

const render_png = ({ content, size_px = CANVAS_SIZE, is_opaque = false }) => {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${content}</svg>`
  const options = { fitTo: { mode: 'width', value: size_px }, font: { loadSystemFonts: false } }
  const png = new Resvg(svg, options).render().asPng()
  return is_opaque ? PNG.sync.write(PNG.sync.read(png), { colorType: PNG_COLOUR_TYPE_RGB }) : png
}

for (const image of IMAGES) {
  mkdirSync(dirname(image.path), { recursive: true })
  writeFileSync(image.path, render_png(image))
  console.log(image.path)
}
