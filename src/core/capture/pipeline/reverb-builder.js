// The steps that both capture methods share: from the spectrogram of the recorded reflections to a stereo reverb that
// holds no recorded noise.

import { FIRST_FULL_SEGMENT, measure_band_decays } from '#core/dsp/band-decays.js'
import { select_bands } from '#core/dsp/bands.js'
import { db_to_power } from '#core/dsp/decibels.js'
import { decorrelate_mono } from '#core/dsp/decorrelation.js'
import { OCTAVE_CENTRES_HZ } from '#core/dsp/octaves.js'
import { find_ringing_limits } from '#core/dsp/speaker-ringing.js'
import { get_median } from '#core/dsp/statistics.js'
import { plan_continued_band, plan_truncated_band } from '#core/dsp/tail-plan.js'
import { synthesise_response } from '#core/dsp/tail-synthesis.js'

const LOW_SIGNAL_RATIO = db_to_power(30)
const SIGNAL_RANGE = { low_hz: 500, high_hz: 4000 }
// T20 reads the first 25 dB of a decay. A disturbance matters when it ends that range early in over an octave.
const ESSENTIAL_DECAY_DB = 25
const DISTURBED_BAND_COUNT = 5

// The signal-to-noise ratio is the start of the reverb over the noise floor, as the median of the middle bands.
const has_low_signal = ({ bands, decays }) => {
  const ratios = decays.map(({ initial_energy }, index) => initial_energy > 0 ? initial_energy / bands[index].noise_energy : 0)
  return get_median(select_bands({ values: ratios, ...SIGNAL_RANGE })) < LOW_SIGNAL_RATIO
}

const has_disturbed_decay = ({ bands, decays }) => {
  const is_cut_short = bands.map(({ is_disturbed, energies }, index) =>
    is_disturbed && energies.length * decays[index].slope_db < ESSENTIAL_DECAY_DB)
  return select_bands({ values: is_cut_short, ...SIGNAL_RANGE }).filter(Boolean).length >= DISTURBED_BAND_COUNT
}

const list_measured_octaves = (decays) => OCTAVE_CENTRES_HZ.map((centre_hz) => {
  const range = { low_hz: centre_hz / Math.SQRT2, high_hz: centre_hz * Math.SQRT2 }
  return decays !== null && select_bands({ values: decays, ...range }).some(({ is_fitted }) => is_fitted)
})

// `bands` come from delimit_bands(). Returns { channels, measured_octaves, is_low_signal, is_disturbed }.
export function * build_reverb ({ spectra, bands, channel_count, has_speaker_ringing }) {
  const band_limits = has_speaker_ringing ? yield * find_ringing_limits({ bands }) : bands.map(() => [])
  const fit_starts = band_limits.map((limits) => Math.max(FIRST_FULL_SEGMENT, limits.length))
  const decays = yield * measure_band_decays({ bands, fit_starts })

  const plans = []
  for (const [index, band] of bands.entries()) {
    plans.push(decays
      ? plan_continued_band({ band, decay: decays[index], ringing_limits: band_limits[index], fit_start: fit_starts[index] })
      : plan_truncated_band(band))
    yield
  }
  const response = yield * synthesise_response({ spectra, plans, channel_count })

  return {
    channels: channel_count === 2 ? response : yield * decorrelate_mono({ samples: response[0] }),
    measured_octaves: list_measured_octaves(decays),
    is_low_signal: decays === null || has_low_signal({ bands, decays }),
    is_disturbed: decays !== null && has_disturbed_decay({ bands, decays })
  }
}
