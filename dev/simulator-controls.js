// The selectors beside the app, and the query parameters that they stand for:
// ?scenario=NAME[,NAME] (one hardware and one storage scenario), ?os=android and ?text_scale=2.

import { HARDWARE_SCENARIOS } from './hardware-scenarios.js'
import { STORAGE_SCENARIOS } from './storage-scenarios.js'

const get_labels = (scenarios) => Object.entries(scenarios).map(([name, { label }]) => [name, label])

const CONTROLS = [
  { name: 'hardware', label: 'Hardware', options: get_labels(HARDWARE_SCENARIOS) },
  { name: 'storage', label: 'Storage', options: [['', 'Kept in this browser'], ...get_labels(STORAGE_SCENARIOS)] },
  { name: 'os', label: 'System', options: [['ios', 'iOS'], ['android', 'Android']] },
  { name: 'text_scale', label: 'Text size', options: [['1', '100%'], ['1.35', '135%'], ['2', '200%']] }
]

export const read_simulator_options = () => {
  const parameters = new URLSearchParams(location.search)
  const names = parameters.get('scenario')?.split(',').filter(Boolean) ?? []
  return {
    hardware: names.find((name) => !Object.hasOwn(STORAGE_SCENARIOS, name)) ?? 'default',
    storage: names.find((name) => Object.hasOwn(STORAGE_SCENARIOS, name)) ?? '',
    os: parameters.get('os') ?? 'ios',
    text_scale: parameters.get('text_scale') ?? '1'
  }
}

// The text size changes live, as it does on a phone. Any other change reloads the page.
export const mount_simulator_controls = ({ form, selected_options, on_text_scale }) => {
  for (const { name, label, options } of CONTROLS) {
    const select = Object.assign(document.createElement('select'), { name })
    select.append(...options.map(([value, text]) => new Option(text, value, false, value === selected_options[name])))
    form.appendChild(document.createElement('label')).append(label, select)
  }

  form.addEventListener('change', ({ target }) => {
    if (target.name === 'text_scale') return on_text_scale(Number(target.value))
    const { hardware, storage, ...other_options } = Object.fromEntries(new FormData(form))
    location.search = new URLSearchParams({ scenario: [hardware, storage].filter(Boolean).join(), ...other_options })
  })
}
