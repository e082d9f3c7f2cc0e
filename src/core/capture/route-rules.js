// What an audio route means for a capture. A route is `{ input, output }`; `input` is null when no microphone is
// active. A clap plays nothing, so its output does not matter.

// A wireless link adds a long, varying delay, and its codec distorts the sweep.
export const is_route_refused = ({ method, route }) => method === 'tone' && route.output.type === 'wireless'

// The input is preferred when both ports are external. Returns undefined when the capture uses only the phone.
export const find_external_port = ({ method, route }) => {
  const ports = method === 'tone' ? [route.input, route.output] : [route.input]
  return ports.find((port) => port !== null && port.type !== 'builtin')
}

// Route events also report the volume and our own session changes, neither of which changes a port id.
export const have_same_ports = (route, other_route) =>
  route.input?.id === other_route.input?.id && route.output.id === other_route.output.id
