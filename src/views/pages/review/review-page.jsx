// Review: hear and name a captured or imported room, then save or discard it.

import { useRef, useState } from 'react'
import { Keyboard } from 'react-native'
import { useStore } from 'zustand'

import { Button } from '#views/components/common/button.jsx'
import { Notice } from '#views/components/common/notice.jsx'
import { ConfirmDialog } from '#views/components/overlay/confirm-dialog.jsx'
import { DecayChart } from '#views/components/room/decay-chart.jsx'
import { is_name_empty, NameField } from '#views/components/room/name-field.jsx'
import { PreviewButton } from '#views/components/room/preview-button.jsx'
import { UncorrectedNotice } from '#views/components/room/uncorrected-notice.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useLastPresent } from '#views/hooks/use-last-present.js'
import { useOpenPage } from '#views/hooks/use-open-page.js'
import { useServices } from '#views/hooks/use-services.js'
import { Page } from '#views/layouts/page.jsx'
import { ScreenContent } from '#views/layouts/screen.jsx'
import { get_room_path, PATHS } from '#views/paths.js'

const DiscardDialog = ({ source, on_dismiss }) => {
  const { review_store } = useServices()
  const open_page = useOpenPage()
  const discard_draft = () => {
    const removal = review_store.discard()
    open_page(PATHS.rooms)
    return removal
  }
  const message = source === 'import'
    ? 'It won’t be added to your rooms. The original file is unchanged.'
    : 'It hasn’t been saved. You would have to capture it again.'

  return (
    <ConfirmDialog
      title='Discard this room?'
      message={message}
      confirm_label='Discard'
      on_confirm={discard_draft}
      on_dismiss={on_dismiss}
    />
  )
}

// The name field is the page's last element, so scrolling to the end keeps it above the keyboard and the footer.
const useNameFieldInView = () => {
  const scroll_view = useRef(null)
  const is_focused = useRef(false)
  const reveal_field = () => {
    if (is_focused.current) scroll_view.current.scrollToEnd({ animated: false })
  }
  return {
    scroll_props: { ref: scroll_view, onLayout: reveal_field, onContentSizeChange: reveal_field },
    on_focus_change: (has_focus) => { is_focused.current = has_focus }
  }
}

export const ReviewPage = () => {
  const { review_store } = useServices()
  const review = useStore(review_store.store)
  const { draft: { metadata, channels, warnings }, name } = useLastPresent(review.draft && review)
  const open_page = useOpenPage()
  const { scroll_props, on_focus_change } = useNameFieldInView()
  const [is_confirming, set_is_confirming] = useState(false)
  const save = useAction(async () => open_page(get_room_path(await review_store.save())))
  const is_uncorrected = metadata.source === 'tone' && !metadata.corrected

  const confirm_discard = () => {
    if (save.is_running) return
    Keyboard.dismiss()
    set_is_confirming(true)
  }

  const footer = (
    <>
      <Button label='Discard' on_press={confirm_discard} />
      <Button
        label='Save' kind='primary' weight={2}
        is_disabled={is_name_empty(name)} is_busy={save.is_running} on_press={save.run}
      />
    </>
  )
  const dialog = is_confirming && <DiscardDialog source={metadata.source} on_dismiss={() => set_is_confirming(false)} />

  return (
    <Page title='Review' on_close={confirm_discard} footer={footer} overlay={dialog}>
      <ScreenContent {...scroll_props}>
        <DecayChart metadata={metadata} />
        {warnings.map((warning) => <Notice key={warning} message={warning} />)}
        {is_uncorrected && <UncorrectedNotice />}
        <PreviewButton metadata={metadata} read_channels={async () => channels} />
        <NameField name={name} on_change={review_store.set_name} on_focus_change={on_focus_change} />
      </ScreenContent>
    </Page>
  )
}
