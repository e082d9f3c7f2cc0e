// The microphone level at a rate that can be read as text: `combine` (such as Math.max) applied to the peak levels of
// each `interval_ms`, in whole dBFS. It is null while the microphone delivers nothing.

import { useEffect, useState } from 'react'

import { useServices } from '#views/hooks/use-services.js'

export const useSampledLevel = ({ interval_ms, combine }) => {
  const { capture_session } = useServices()
  const [level_dbfs, set_level_dbfs] = useState(null)

  useEffect(() => {
    let levels_dbfs = []
    const unsubscribe = capture_session.on_level((peak_dbfs) => levels_dbfs.push(peak_dbfs))
    const timer = setInterval(() => {
      set_level_dbfs(levels_dbfs.length > 0 ? Math.round(combine(...levels_dbfs)) : null)
      levels_dbfs = []
    }, interval_ms)
    return () => {
      unsubscribe()
      clearInterval(timer)
    }
  }, [capture_session, interval_ms, combine])

  return level_dbfs
}
