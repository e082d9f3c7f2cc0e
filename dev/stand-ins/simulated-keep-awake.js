// `platform.keep_awake`. As on the phone, the screen stays on until every activated tag has been deactivated.

export const create_simulated_keep_awake = ({ on_activate, on_deactivate }) => {
  const active_tags = new Set()

  return {
    activate: async ({ tag }) => {
      active_tags.add(tag)
      on_activate({ tag })
    },
    deactivate: async ({ tag }) => {
      active_tags.delete(tag)
      on_deactivate()
    },
    is_active: () => active_tags.size > 0
  }
}
