// `platform.picker` for the browser preview. Dropping files on the window stands in for "Open with Afterroom".

import { create_picked_file } from './picked-file.js'

const ACCEPTED_EXTENSIONS = '.wav,.wave,.aif,.aiff,.aifc,.sdir'

export const create_browser_picker = ({ files }) => {
  const create_picked_files = (file_list) => Array.from(file_list, (file) =>
    create_picked_file({ files, name: file.name, load_bytes: async () => new Uint8Array(await file.arrayBuffer()) }))

  const pick_audio_files = () => new Promise((resolve) => {
    const input = document.createElement('input')
    Object.assign(input, { type: 'file', multiple: true, accept: ACCEPTED_EXTENSIONS, hidden: true })
    const finish_selection = () => {
      input.remove()
      resolve(create_picked_files(input.files))
    }
    input.addEventListener('change', finish_selection)
    input.addEventListener('cancel', finish_selection)
    // Safari sends no events to an input that is outside the document.
    document.body.append(input)
    input.click()
  })

  const on_files_opened = (listener) => {
    const controller = new AbortController()
    const { signal } = controller
    window.addEventListener('dragover', (event) => event.preventDefault(), { signal })
    window.addEventListener('drop', (event) => {
      event.preventDefault()
      if (event.dataTransfer.files.length > 0) listener(create_picked_files(event.dataTransfer.files))
    }, { signal })
    return () => controller.abort()
  }

  return { pick_audio_files, on_files_opened }
}
