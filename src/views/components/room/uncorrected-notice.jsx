// Tells the user, before and after a capture, that an external device is not compensated.

import { Notice } from '#views/components/common/notice.jsx'

export const UncorrectedNotice = () =>
  <Notice kind='information' message='External device: no speaker or microphone correction is applied.' />
