// The one sample rate at which rooms are processed, analysed and stored.

export const ROOM_SAMPLE_RATE = 48000

export const count_frames = (duration_sec) => Math.round(duration_sec * ROOM_SAMPLE_RATE)
