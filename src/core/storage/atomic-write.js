// Files are written under a temporary name and renamed into position, so that neither a later launch nor the plug-in
// can see half of one.

export const TEMPORARY_SUFFIX = '.tmp'

export const get_temporary_path = (path) => path + TEMPORARY_SUFFIX

export const commit_temporary_file = ({ files, path }) =>
  files.replace_file({ source_path: get_temporary_path(path), destination_path: path })

export const write_json_atomically = async ({ files, path, value }) => {
  await files.write_text({ path: get_temporary_path(path), text: JSON.stringify(value) })
  await commit_temporary_file({ files, path })
}
