// The reflections of a rectangular room without losses, as two microphones receive them. Mirrored reflections come
// from the image-source method (Allen and Berkley, 1979). The energy that the walls scatter arrives from random
// directions at a growing density. Time 0 is the arrival of the direct sound, which is left out: the dry signal is it.

import { apply_fade_in } from '#core/dsp/fades.js'
import { create_random } from '#core/dsp/random.js'
import { ROOM_SAMPLE_RATE } from '#core/dsp/sample-rate.js'

export const SPEED_OF_SOUND_M_PER_SEC = 343

// Along each axis. With a scattering of 0.2 or more, further images keep under 2 % of the energy.
const MAX_IMAGE_INDEX = 18
// Rough surfaces and furniture split each reflection of the empty room into about this many.
const SCATTERED_PER_MIRRORED = 25
// Two cardioids, each turned this far from the front. Level differences keep the image wide and the mono sum even.
const MICROPHONE_ANGLE_RAD = 65 * Math.PI / 180

const get_direct_distance_m = ({ source_m, listener_m }) =>
  Math.hypot(...source_m.map((coordinate_m, axis) => coordinate_m - listener_m[axis]))

// A reflection is { distance_m, direction, amplitude }, with `direction` a unit vector from the listener.
const create_mirrored_reflection = ({ design: { size_m, source_m, listener_m, scattering }, image_indices }) => {
  const offset_m = image_indices.map((index, axis) => {
    const coordinate_m = index % 2 === 0 ? source_m[axis] : size_m[axis] - source_m[axis]
    return index * size_m[axis] + coordinate_m - listener_m[axis]
  })
  const distance_m = Math.hypot(...offset_m)
  const order = image_indices.reduce((sum, index) => sum + Math.abs(index), 0)
  return {
    distance_m,
    direction: offset_m.map((component_m) => component_m / distance_m),
    amplitude: Math.sqrt((1 - scattering) ** order) / distance_m
  }
}

const create_mirrored_reflections = (design) => {
  const reflections = []
  for (let x = -MAX_IMAGE_INDEX; x <= MAX_IMAGE_INDEX; x++) {
    for (let y = -MAX_IMAGE_INDEX; y <= MAX_IMAGE_INDEX; y++) {
      for (let z = -MAX_IMAGE_INDEX; z <= MAX_IMAGE_INDEX; z++) {
        // The floor reflection follows the direct sound so closely that it would comb-filter the dry signal.
        const is_direct_or_floor = x === 0 && y === 0 && (z === 0 || z === -1)
        if (!is_direct_or_floor) reflections.push(create_mirrored_reflection({ design, image_indices: [x, y, z] }))
      }
    }
  }
  return reflections.sort((first, second) => first.distance_m - second.distance_m)
}

const draw_direction = (get_random) => {
  const height = 2 * get_random() - 1
  const azimuth_rad = 2 * Math.PI * get_random()
  const radius = Math.sqrt(1 - height ** 2)
  return [radius * Math.cos(azimuth_rad), radius * Math.sin(azimuth_rad), height]
}

// A Poisson process along the path length. It supplies the energy that the mirrored reflections have lost to
// scattering, so that the total stays at the diffuse field's 4 pi / volume per metre.
const create_scattered_reflections = ({ design, start_m }) => {
  const [length_m, width_m, height_m] = design.size_m
  const volume_m3 = length_m * width_m * height_m
  const mean_free_path_m = 2 * volume_m3 / (length_m * width_m + length_m * height_m + width_m * height_m)
  const energy_per_m = 4 * Math.PI / volume_m3
  const frames_per_m = ROOM_SAMPLE_RATE / SPEED_OF_SOUND_M_PER_SEC
  const end_m = start_m + design.length_sec * SPEED_OF_SOUND_M_PER_SEC
  const get_random = create_random(design.seed)

  const reflections = []
  let distance_m = start_m
  while (distance_m < end_m) {
    const count_per_m = Math.min(SCATTERED_PER_MIRRORED * 4 * Math.PI * distance_m ** 2 / volume_m3, frames_per_m)
    const scattered_share = 1 - (1 - design.scattering) ** (distance_m / mean_free_path_m)
    const polarity = get_random() < 0.5 ? -1 : 1
    const amplitude = polarity * Math.sqrt(scattered_share * energy_per_m / count_per_m)
    reflections.push({ distance_m, direction: draw_direction(get_random), amplitude })
    distance_m -= Math.log(1 - get_random()) / count_per_m
  }
  return reflections
}

// `side` is 1 for the left microphone and -1 for the right.
const render_microphone = ({ design, reflections, side }) => {
  const { source_m, listener_m, spacing_m, swell_sec, length_sec } = design
  const front_rad = Math.atan2(source_m[1] - listener_m[1], source_m[0] - listener_m[0])
  const project_direction = ([x, y], angle_rad) =>
    x * Math.cos(front_rad + side * angle_rad) + y * Math.sin(front_rad + side * angle_rad)
  const direct_distance_m = get_direct_distance_m(design)

  const samples = new Float32Array(Math.round(length_sec * ROOM_SAMPLE_RATE))
  for (const { distance_m, direction, amplitude } of reflections) {
    const path_m = distance_m - direct_distance_m - project_direction(direction, Math.PI / 2) * spacing_m / 2
    const frame = Math.round(path_m / SPEED_OF_SOUND_M_PER_SEC * ROOM_SAMPLE_RATE)
    const cardioid_gain = 0.5 + 0.5 * project_direction(direction, MICROPHONE_ANGLE_RAD)
    if (frame < samples.length) samples[frame] += amplitude * cardioid_gain
  }
  apply_fade_in({ samples, frame_count: Math.round(swell_sec * ROOM_SAMPLE_RATE) })
  return samples
}

export const render_reflections = (design) => {
  const mirrored = create_mirrored_reflections(design)
  const reflections = mirrored.concat(create_scattered_reflections({ design, start_m: mirrored[0].distance_m }))
  return [1, -1].map((side) => render_microphone({ design, reflections, side }))
}
