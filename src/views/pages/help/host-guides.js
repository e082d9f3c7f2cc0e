// The steps that add the plug-in in each host, and those that replace it on Android.

const LAST_STEP = 'Choose Afterroom and pick a room.'

export const HOST_GUIDES = {
  GarageBand: [
    'Select a track and open its controls.',
    'Tap Plug-ins & EQ, then Edit.',
    'Tap + and choose Audio Unit Extensions.',
    LAST_STEP
  ],
  AUM: [
    'Add an audio channel and its source.',
    'Tap + in the channel’s effect slot.',
    'Tap Audio Unit Extension.',
    LAST_STEP
  ],
  Logic: [
    'Select a track and open Plug-ins.',
    'Tap + Audio FX.',
    'Open Audio Units, then Afterroom.',
    'Double-tap its tile and pick a room.'
  ],
  Cubasis: [
    'Select a track and open its Inspector.',
    'In Insert Effects, tap an empty slot.',
    'Open the Audio Units list.',
    LAST_STEP
  ]
}

export const ANDROID_GUIDE = [
  'Open a room and tap Share.',
  'Save the WAV, or send it to your computer.',
  'Load it into any convolution reverb.',
  'Start with the mix near 30%.'
]
