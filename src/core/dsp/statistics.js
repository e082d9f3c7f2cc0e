// Summaries of a non-empty array or typed array of numbers.

export const get_sum = (values) => {
  const { length } = values
  let sum = 0
  for (let index = 0; index < length; index++) sum += values[index]
  return sum
}

export const get_mean = (values) => get_sum(values) / values.length

export const get_median = (values) => {
  const sorted = new Float64Array(values).sort()
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2
}

// Views of the whole blocks of a typed array. A shorter remainder is left out.
export const split_into_blocks = (values, block_size) => Array.from(
  { length: Math.floor(values.length / block_size) },
  (_, index) => values.subarray(index * block_size, (index + 1) * block_size)
)
