// What the user reads when a capture fails: a headline, and the next step where the headline does not give one.

export const CAPTURE_FAILURES = Object.freeze({
  clipping: { message: 'Too loud — move the phone away or lower the volume', detail: null },
  no_tone: { message: 'No tone heard — turn the volume up and unplug headphones', detail: null },
  no_clap: { message: 'No clap heard', detail: 'Clap once, sharply, within 10 seconds.' },
  quiet_clap: { message: 'No clap heard', detail: 'Clap louder or closer to the phone.' },
  too_short: { message: 'The recording is too short', detail: 'Capture again and let it run to the end.' },
  wireless_output: {
    message: 'Use the phone speaker or a wired/USB speaker',
    detail: 'Bluetooth and AirPlay delay the tone too much.'
  },
  interrupted: {
    message: 'Capture interrupted',
    detail: 'Stay in Afterroom and leave audio devices as they are until it ends.'
  },
  microphone_unresponsive: {
    message: "The microphone isn't responding",
    detail: 'Close other apps that use it, then try again.'
  },
  unexpected: { message: 'The capture couldn’t be finished', detail: 'Try again.' }
})
