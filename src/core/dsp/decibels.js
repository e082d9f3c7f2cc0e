// Conversions between decibels and linear ratios. Zero maps to -Infinity and back.

export const amplitude_to_db = (amplitude) => 20 * Math.log10(amplitude)

export const db_to_amplitude = (level_db) => 10 ** (level_db / 20)

export const power_to_db = (power) => 10 * Math.log10(power)

export const db_to_power = (level_db) => 10 ** (level_db / 10)
