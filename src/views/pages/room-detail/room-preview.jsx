// A saved room's decay chart and its preview controls. The chart dims what the Length slider removes.

import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { MIN_LENGTH_PERCENT } from '#core/preview/preview-player.js'
import { ROOM_FAILURES } from '#core/rooms/room-failures.js'
import { Fieldset } from '#views/components/common/fieldset.jsx'
import { Notice } from '#views/components/common/notice.jsx'
import { PercentSlider } from '#views/components/common/percent-slider.jsx'
import { DecayChart } from '#views/components/room/decay-chart.jsx'
import { PreviewButton } from '#views/components/room/preview-button.jsx'
import { useServices } from '#views/hooks/use-services.js'

const CHART_HEIGHT_RATIO = 0.317
const MISSING_AUDIO_MESSAGE = `${ROOM_FAILURES.missing_audio.message}. ${ROOM_FAILURES.missing_audio.detail}`

const PreviewControls = ({ room }) => {
  const { preview_player, room_store } = useServices()
  const { mix_percent, length_percent } = useStore(preview_player.store)
  const read_channels = ({ signal }) => room_store.read_channels({ id: room.id, signal })

  return (
    <Fieldset title='Preview'>
      <PreviewButton metadata={room} read_channels={read_channels} />
      <View style={styles.sliders}>
        <PercentSlider label='Mix' value={mix_percent} on_change={preview_player.set_mix} />
        <PercentSlider
          label='Length' value={length_percent} min={MIN_LENGTH_PERCENT} on_change={preview_player.set_length}
        />
      </View>
    </Fieldset>
  )
}

export const RoomPreview = ({ room, is_audio_missing }) => {
  const length_percent = useStore(useServices().preview_player.store, (state) => state.length_percent)
  return (
    <>
      <DecayChart metadata={room} length_percent={length_percent} height_ratio={CHART_HEIGHT_RATIO} />
      {is_audio_missing ? <Notice message={MISSING_AUDIO_MESSAGE} /> : <PreviewControls room={room} />}
    </>
  )
}

const styles = StyleSheet.create({
  sliders: { marginTop: 4, marginBottom: -6 }
})
