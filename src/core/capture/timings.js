// Durations and levels that the capture session and the capture pipelines must agree on.

export const COUNTDOWN_SEC = 3
// The end of the countdown, recorded to measure the room's background noise.
export const NOISE_REFERENCE_SEC = 1.5
export const SWEEP_SEC = 6
export const TONE_TAIL_SEC = 3

export const CLAP_WINDOW_SEC = 10
export const CLAP_TAIL_SEC = 4
export const CLAP_THRESHOLD_DBFS = -12
