// Sorts a library of any size in task steps.

// Hermes sorts this many in about 2 ms. Sorting 5,000 in one call takes 20 ms or more.
const MAX_ROOMS_PER_SORT_STEP = 500

// `createdAt` is an ISO 8601 time in UTC, so its text order is its time order.
const compare_newest_first = (first, second) =>
  (first.createdAt < second.createdAt) - (first.createdAt > second.createdAt)

// Quicksort, with one step for each partition.
export function * sort_newest_first (rooms) {
  yield
  if (rooms.length <= MAX_ROOMS_PER_SORT_STEP) return rooms.sort(compare_newest_first)
  const pivot = rooms[Math.floor(rooms.length / 2)].createdAt
  const newer_rooms = yield * sort_newest_first(rooms.filter((room) => room.createdAt > pivot))
  const older_rooms = yield * sort_newest_first(rooms.filter((room) => room.createdAt < pivot))
  return newer_rooms.concat(rooms.filter((room) => room.createdAt === pivot), older_rooms)
}
