// The clap sequence: listen for the clap, then record its tail. The pipeline detects the clap and counts the frames;
// write() rejects when the listening window ends without one.

export const record_clap = async ({ read, write, get_status, set_phase }) => {
  set_phase('clap')
  while (!get_status().clap_detected) await write(await read())
  set_phase('tail')
  while (!get_status().is_complete) await write(await read())
}
