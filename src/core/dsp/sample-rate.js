// The one sample rate at which rooms are processed, analysed and stored.

export const ROOM_SAMPLE_RATE = 48000
