// The fields of a user room's JSON and their valid values. docs/stored-formats.md describes each field.

import { limit_name } from './room-names.js'

export const FORMAT_VERSION = 1

const CURVE_POINT_COUNT = 64
const BAND_COUNT = 7
const SHA_256_HEX_LENGTH = 64

const is_string = (value) => typeof value === 'string'
const is_non_negative = (value) => Number.isFinite(value) && value >= 0
const is_curve = (value) => Array.isArray(value) && value.length === CURVE_POINT_COUNT && value.every(Number.isFinite)
const allow_null = (is_valid) => (value) => value === null || is_valid(value)
const is_band_rt60 = allow_null(is_non_negative)

const is_name = (value) => is_string(value) && value.trim() !== '' && !value.includes('\n') &&
  limit_name(value) === value

// The fields that a draft already has.
const METADATA_VALIDATORS = {
  source: (value) => value === 'tone' || value === 'clap' || value === 'import',
  sampleRate: (value) => value === 44100 || value === 48000,
  channels: (value) => value === 1 || value === 2,
  lengthSec: (value) => Number.isFinite(value) && value > 0,
  rt60Sec: is_non_negative,
  rt60BandsSec: (value) => Array.isArray(value) && value.length === BAND_COUNT && value.every(is_band_rt60),
  decayCurveL: is_curve,
  decayCurveR: allow_null(is_curve),
  wetGain: is_non_negative,
  inputDevice: is_string,
  outputDevice: allow_null(is_string),
  corrected: (value) => typeof value === 'boolean'
}

// The second parameter is the id in the JSON's file name.
const ROOM_VALIDATORS = {
  formatVersion: (value) => Number.isInteger(value) && value >= 1,
  id: (value, id) => value === id,
  name: is_name,
  createdAt: (value) => is_string(value) && !Number.isNaN(Date.parse(value)),
  fileName: (value, id) => value === `${id}.wav`,
  irHash: (value) => is_string(value) && value.length === SHA_256_HEX_LENGTH,
  deleted: (value) => value === false,
  ...METADATA_VALIDATORS
}

const METADATA_FIELDS = Object.keys(METADATA_VALIDATORS)
const ROOM_FIELDS = Object.keys(ROOM_VALIDATORS)

export const is_valid_metadata = (metadata) =>
  METADATA_FIELDS.every((field) => METADATA_VALIDATORS[field](metadata?.[field]))

export const is_valid_room = ({ fields, id }) =>
  ROOM_FIELDS.every((field) => ROOM_VALIDATORS[field](fields?.[field], id))

export const is_newer_format = (fields) => fields.formatVersion > FORMAT_VERSION

// Keeps the fields that this release does not know.
export const omit_invalid_fields = ({ fields, id }) => Object.fromEntries(Object.entries(fields)
  .filter(([field, value]) => !ROOM_FIELDS.includes(field) || ROOM_VALIDATORS[field](value, id)))

export const get_metadata = (room) => Object.fromEntries(METADATA_FIELDS.map((field) => [field, room[field]]))

export const create_room = ({ id, name, created_at, ir_hash, metadata }) => ({
  formatVersion: FORMAT_VERSION,
  id,
  name,
  createdAt: created_at,
  fileName: `${id}.wav`,
  irHash: ir_hash,
  deleted: false,
  ...metadata
})
