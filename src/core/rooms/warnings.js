// Warnings that a draft can carry into Review. None of them prevents saving.

export const WARNINGS = Object.freeze({
  low_signal: 'The room was noisy. You can save it, or capture again with more volume.',
  disturbed: 'A noise disturbed the capture. You can save it, or capture again.',
  truncated: 'Shortened to 20 s, the longest a room can be. The original file is unchanged.'
})
