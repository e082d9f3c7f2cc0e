// `platform.share_file` for the browser preview: downloads the file in place of opening a share sheet.

export const create_browser_share = ({ files }) => async ({ path }) => {
  const { byte_count } = await files.get_file_info({ path })
  const bytes = await files.read_range({ path, offset: 0, byte_count })
  const link = document.createElement('a')
  link.href = URL.createObjectURL(new Blob([bytes], { type: 'audio/wav' }))
  link.download = path.split('/').pop()
  link.click()
  URL.revokeObjectURL(link.href)
}
