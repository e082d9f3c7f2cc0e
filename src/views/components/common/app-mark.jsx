// Afterroom's logo: a decay curve on a small display.

import { CurveThumbnail } from '#views/components/room/decay-thumbnail.jsx'

const LINE = 'M5 6C12 14 22 17 33 22S54 29 59 36'
const PATHS = { line: LINE, area: `${LINE}H5Z` }

export const AppMark = () => <CurveThumbnail paths={PATHS} />
