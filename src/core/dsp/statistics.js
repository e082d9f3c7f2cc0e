// Summaries of a non-empty array or typed array of numbers.

// The sum from `start` up to, but excluding, `end`.
export const get_sum = (values, start = 0, end = values.length) => {
  let sum = 0
  for (let index = start; index < end; index++) sum += values[index]
  return sum
}

// `fraction` runs from 0 for the lowest value to 1 for the highest. Between two values, the result is their mean.
export const get_quantile = (values, fraction) => {
  const sorted = new Float64Array(values).sort()
  const position = (sorted.length - 1) * fraction
  return (sorted[Math.floor(position)] + sorted[Math.ceil(position)]) / 2
}

export const get_median = (values) => get_quantile(values, 0.5)

// The results of measure_block(values, start, end) for each whole block. A shorter remainder is left out.
export const measure_blocks = (values, block_size, measure_block) => Array.from(
  { length: Math.floor(values.length / block_size) },
  (_, index) => measure_block(values, index * block_size, (index + 1) * block_size)
)

export const list_block_means = (values, block_size) =>
  measure_blocks(values, block_size, get_sum).map((sum) => sum / block_size)
