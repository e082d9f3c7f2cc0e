// Every colour literal of the app. Views read them through the role tokens of theme.js.

export const PAGE_COLORS = {
  light: {
    background: '#f7f6f2',
    surface_secondary: '#efe9df',
    surface_elevated: '#fdfcfa',
    text: '#23211d',
    text_secondary: '#6a645c',
    border: '#cfc8bb',
    divider: '#e6e0d5',
    on_accent: '#ffffff',
    error: '#bf2f27',
    warning: '#85600a',
    warning_background: '#f3ead2'
  },
  dark: {
    background: '#171512',
    surface_secondary: '#100e0c',
    surface_elevated: '#24211c',
    text: '#eee9df',
    text_secondary: '#a39b8f',
    border: '#453f36',
    divider: '#2b2721',
    on_accent: '#14100c',
    error: '#ff7d72',
    warning: '#e6b54a',
    warning_background: '#2e2717'
  }
}

// The dark variant also colours displays and swatches, in both themes.
export const ACCENT_COLORS = {
  blue: { light: '#1f62d6', dark: '#62a8ff' },
  teal: { light: '#0a7a78', dark: '#35d6c8' },
  green: { light: '#217a3c', dark: '#5fdc7c' },
  amber: { light: '#946400', dark: '#ffbf3c' },
  orange: { light: '#c8430f', dark: '#ff7f42' },
  red: { light: '#c9283a', dark: '#ff7078' },
  violet: { light: '#7143d6', dark: '#b799ff' }
}

export const DISPLAY_BACKGROUND = '#0c0a08'
export const SHADE = '#000000'
