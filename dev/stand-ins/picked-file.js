// A PickedFile over `files`. As on the phone, open() makes a copy in the cache and release() removes that copy.

let copy_count = 0

export const create_picked_file = ({ files, name, load_bytes }) => ({
  name,
  open: async () => {
    const { cache } = await files.get_directories()
    const path = `${cache}/picked-${++copy_count}`
    await files.write_bytes({ path, bytes: await load_bytes() })
    return { path, release: () => files.remove({ path }) }
  }
})
