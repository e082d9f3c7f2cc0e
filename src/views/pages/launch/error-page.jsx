// Replaces the whole app when it cannot launch or a screen throws, with one way forward.

import { MARGIN } from '#styles/metrics.js'
import { Button } from '#views/components/common/button.jsx'
import { FailurePanel } from '#views/components/display/failure-panel.jsx'
import { describe_error } from '#views/describe-error.js'
import { HEADER_PADDING, Screen, ScreenContent, ScreenTitle } from '#views/layouts/screen.jsx'

export const ErrorPage = ({ error, action_label, on_action }) => {
  const { message, detail } = describe_error(error)
  return (
    <Screen
      header={<ScreenTitle style={{ marginLeft: MARGIN - HEADER_PADDING }}>Afterroom</ScreenTitle>}
      footer={<Button label={action_label} kind='primary' size='large' on_press={on_action} />}
    >
      <ScreenContent><FailurePanel caption='Nothing deleted' message={message} detail={detail} /></ScreenContent>
    </Screen>
  )
}
