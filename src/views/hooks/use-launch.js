// Starts the app: creates the services, opens the library, then accepts files from other apps. `services` is set
// as soon as the settings are read, and `is_ready` once the rooms are.

import { useEffect, useState } from 'react'

import { create_services } from '#core/services.js'

const LAUNCHING = { services: null, is_ready: false, error: null }

export const useLaunch = (platform) => {
  const [launch, set_launch] = useState(LAUNCHING)
  const [attempt_count, set_attempt_count] = useState(1)
  const { services, is_ready } = launch

  useEffect(() => {
    let is_current = true
    const update_launch = (changes) => is_current && set_launch((previous) => ({ ...previous, ...changes }))
    const run_launch = async () => {
      const created_services = await create_services({ platform })
      update_launch({ ...LAUNCHING, services: created_services })
      await created_services.open_library()
      update_launch({ is_ready: true })
    }
    run_launch().catch((error) => update_launch({ error }))
    return () => { is_current = false }
  }, [platform, attempt_count])

  useEffect(() => {
    if (is_ready) return services.picker.on_files_opened(services.importer.import_files)
  }, [is_ready, services])

  return { ...launch, retry: () => set_attempt_count(attempt_count + 1) }
}
