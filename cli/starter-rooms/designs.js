// The five starter rooms, in list order. Host projects store these ids, so they never change.
//
// size_m, source_m, listener_m   length, width and height; the listener faces the source
// spacing_m                      between the two microphones; wider decorrelates lower frequencies
// scattering                     share of the energy that each reflection scatters instead of mirroring
// swell_sec                      fade-in from time 0, for the seats and pillars that block the shortest paths
// octave_rt60_sec, colour_db     decay time and steady-state level in the octaves from 125 Hz to 8 kHz
// rt60_sec                       the broadband decay time that these add up to

export const STARTER_DESIGNS = [
  {
    // A furnished room: dense at once, with a boxy middle and a soft top.
    id: '5a1e0c2e-7b1d-4c53-9a01-0d6f3b8e2a01',
    name: 'Small Room',
    created_at: '2027-01-01T00:00:01.000Z',
    seed: 1,
    size_m: [4.7, 3.8, 2.7],
    source_m: [1.1, 1.45, 1.2],
    listener_m: [3.1, 2.1, 1.4],
    spacing_m: 0.3,
    scattering: 0.2,
    swell_sec: 0,
    octave_rt60_sec: [0.48, 0.46, 0.44, 0.42, 0.4, 0.34, 0.25],
    colour_db: [-2, 0.5, 1.5, 0, -2, -5.5, -11],
    rt60_sec: 0.4,
    length_sec: 0.6
  },
  {
    // A wooden tracking room with bass traps and diffusers: tight below, bright above.
    id: '5a1e0c2e-7b1d-4c53-9a01-0d6f3b8e2a02',
    name: 'Live Studio',
    created_at: '2027-01-01T00:00:02.000Z',
    seed: 12,
    size_m: [12.4, 9.1, 6.3],
    source_m: [3.1, 3.6, 1.2],
    listener_m: [7.6, 4.8, 1.7],
    spacing_m: 0.5,
    scattering: 0.25,
    swell_sec: 0,
    octave_rt60_sec: [0.58, 0.66, 0.76, 0.84, 0.86, 0.8, 0.64],
    colour_db: [-4.5, -3, -1.5, 0, 1, 0.5, -3],
    rt60_sec: 0.75,
    length_sec: 1.1
  },
  {
    // A bare echo chamber: small for its decay time, so it is smooth and immediate, with a forward middle.
    id: '5a1e0c2e-7b1d-4c53-9a01-0d6f3b8e2a03',
    name: 'Stone Chamber',
    created_at: '2027-01-01T00:00:03.000Z',
    seed: 3,
    size_m: [8.3, 6.1, 4.6],
    source_m: [2.1, 2.3, 1.1],
    listener_m: [5.4, 3.4, 1.6],
    spacing_m: 0.8,
    scattering: 0.4,
    swell_sec: 0.015,
    octave_rt60_sec: [1.35, 1.5, 1.62, 1.58, 1.42, 1.15, 0.78],
    colour_db: [-5, -2, 0.5, 1.5, 0, -2.5, -7.5],
    rt60_sec: 1.4,
    length_sec: 2
  },
  {
    // A shoebox hall heard from the stalls: a clear gap, strong side reflections and a warm bass.
    id: '5a1e0c2e-7b1d-4c53-9a01-0d6f3b8e2a04',
    name: 'Concert Hall',
    created_at: '2027-01-01T00:00:04.000Z',
    seed: 4,
    size_m: [44, 21, 17],
    source_m: [6.5, 9.2, 2.2],
    listener_m: [21, 10.3, 1.4],
    spacing_m: 1,
    scattering: 0.35,
    swell_sec: 0.045,
    octave_rt60_sec: [2.65, 2.45, 2.3, 2.2, 2, 1.6, 1],
    colour_db: [1.5, 1, 0, -0.5, -2, -5, -11],
    rt60_sec: 2.1,
    length_sec: 3.2
  },
  {
    // A long stone nave with aisles: a slow swell, and a tail that the air darkens.
    id: '5a1e0c2e-7b1d-4c53-9a01-0d6f3b8e2a05',
    name: 'Church',
    created_at: '2027-01-01T00:00:05.000Z',
    seed: 5,
    size_m: [62, 27, 23],
    source_m: [12, 14.8, 1.8],
    listener_m: [27, 13.1, 1.6],
    spacing_m: 1.2,
    scattering: 0.55,
    swell_sec: 0.13,
    octave_rt60_sec: [4.9, 5.2, 5.1, 4.7, 3.8, 2.5, 1.3],
    colour_db: [-1, 0.5, 1, 0, -3, -8, -16],
    rt60_sec: 4.5,
    length_sec: 6.2
  }
]
