// The octaves for which a room stores its RT60.

export const OCTAVE_CENTRES_HZ = [125, 250, 500, 1000, 2000, 4000, 8000]
