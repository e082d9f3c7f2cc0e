// The starter rooms: read-only pairs of files among the bundled assets.

export const is_starter = (room) => room.source === 'starter'

// Resolves to the starters in list order, which is the order of their `createdAt`.
export const read_starter_rooms = async ({ files, directory }) => {
  const listing = await files.list_directory({ path: directory })
  const rooms = await Promise.all(listing
    .filter(({ name }) => name.endsWith('.json'))
    .map(async ({ name }) => JSON.parse(await files.read_text({ path: `${directory}/${name}` }))))
  return rooms.sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
}
