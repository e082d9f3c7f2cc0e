// The steps that both capture methods share: from the spectrogram of the recorded reflections to a stereo reverb that
// holds no recorded noise.

import { FIRST_FULL_SEGMENT, measure_band_decays } from '#core/dsp/capture/band-decays.js'
import { BANDS, select_bands, SIGNAL_RANGE } from '#core/dsp/capture/bands.js'
import { decorrelate_mono } from '#core/dsp/capture/decorrelation.js'
import { plan_residual_correction } from '#core/dsp/capture/residual-correction.js'
import { find_ringing_limits } from '#core/dsp/capture/speaker-ringing.js'
import { plan_continued_band, plan_truncated_band } from '#core/dsp/capture/tail-plan.js'
import { synthesise_response } from '#core/dsp/capture/tail-synthesis.js'
import { OCTAVE_CENTRES_HZ } from '#core/dsp/octaves.js'
import { get_median } from '#core/dsp/statistics.js'

// An octave's RT60 is reported when 12 dB of its decay were recorded at least 6 dB above the noise.
const REPORTED_SNR_DB = 17
// T20 reads the first 25 dB of a decay. A disturbance matters when it cuts that short in more than an octave.
const ESSENTIAL_DECAY_DB = 25
const DISTURBED_BAND_COUNT = 4

const has_disturbed_decay = ({ bands, decays }) => {
  const is_cut_short = bands.map(({ is_disturbed, energies }, index) =>
    is_disturbed && energies.length * decays[index].slope_db < ESSENTIAL_DECAY_DB)
  return select_bands({ values: is_cut_short, ...SIGNAL_RANGE }).filter(Boolean).length >= DISTURBED_BAND_COUNT
}

const is_octave_measured = ({ decays, centre_hz }) =>
  select_bands({ values: decays, low_hz: centre_hz / Math.SQRT2, high_hz: centre_hz * Math.SQRT2 })
    .some(({ is_fitted, snr_db }) => is_fitted && snr_db >= REPORTED_SNR_DB)

// The middle bands' median signal-to-noise ratio in segment 1, where the direct sound ends and the reverb starts.
const get_snr_db = (decays) =>
  get_median(select_bands({ values: decays, ...SIGNAL_RANGE }).map(({ snr_db, slope_db }) => snr_db - slope_db))

const assess_quality = ({ bands, decays }) => ({
  snr_db: decays ? get_snr_db(decays) : 0,
  is_disturbed: decays !== null && has_disturbed_decay({ bands, decays }),
  measured_octaves: OCTAVE_CENTRES_HZ.map((centre_hz) => decays !== null && is_octave_measured({ decays, centre_hz }))
})

const plan_continued_bands = ({ bands, decays, fit_starts, band_limits, levelling_limit_hz }) => {
  const corrections = plan_residual_correction({ decays, high_hz: levelling_limit_hz })
  return bands.map((band, index) => plan_continued_band({
    band,
    decay: decays[index],
    correction: corrections[index],
    is_bass: BANDS[index].is_bass,
    fit_start: fit_starts[index],
    ringing_limits: band_limits[index]
  }))
}

// `reflections` come from isolate_reflections() and `bands` from delimit_bands(). Bands below `levelling_limit_hz` get
// the residual correction, so 0 disables it. Returns { channels, snr_db, is_disturbed, measured_octaves }.
export function * build_reverb ({ reflections, bands, has_speaker_ringing = false, levelling_limit_hz }) {
  const band_limits = has_speaker_ringing ? yield * find_ringing_limits({ bands }) : bands.map(() => [])
  const fit_starts = band_limits.map((limits) => Math.max(FIRST_FULL_SEGMENT, limits.length))
  const decays = yield * measure_band_decays({ bands, fit_starts })
  yield
  const plans = decays
    ? plan_continued_bands({ bands, decays, fit_starts, band_limits, levelling_limit_hz })
    : bands.map(plan_truncated_band)
  yield

  const { spectrogram: { spectra }, channel_indices, silent_frame_count } = reflections
  const response = yield * synthesise_response({ spectra, plans, channel_count: channel_indices.length })
  // A gain spreads a trace of its segment over the whole window, and so into the gap that the direct sound left.
  for (const samples of response) samples.fill(0, 0, silent_frame_count)
  const channels = response.length === 2 ? response : yield * decorrelate_mono({ samples: response[0] })
  return { channels, ...assess_quality({ bands, decays }) }
}
