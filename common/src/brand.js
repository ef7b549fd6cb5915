/** The scheme of the app's deep links: `chalklane://listings/<id>`. */
export const APP_SCHEME = 'chalklane';

/** SVG paths of the logo in a 96 × 96 box: a lane bent into a C, and the dot that it leads to. */
export const LOGO_PATHS = {
  lane: 'M62 29.6A24 24 0 1 0 62 66.4',
  dot: 'M62.5 48a7.5 7.5 0 1 0 15 0a7.5 7.5 0 1 0 -15 0',
};

/** The chalk lane of Welcome, the poster and the web pages: an SVG path and its box. */
export const LANE = {
  width: 390,
  height: 190,
  path: 'M-10 160C20 160 30 150 52 132S90 58 124 58S160 128 196 128S232 44 268 44S306 112 338 112S380 84 400 76',
};

/**
 * The colours of the app, the web pages and the PDFs. A colour `x` that has an `xTint` reaches a
 * contrast of 4.5:1 on that tint, on `card` and on `background`.
 */
export const PALETTES = {
  light: {
    primary: '#00796B',
    primaryTint: '#E0F2F1',
    onPrimary: '#FFFFFF',
    background: '#F6F8F9',
    card: '#FFFFFF',
    text: '#1E293B',
    muted: '#566579',
    mutedTint: '#ECF0F3',
    success: '#1E7D34',
    successTint: '#E8F6EB',
    warning: '#8A5A00',
    warningTint: '#FFF4D6',
    danger: '#C62839',
    dangerTint: '#FDECEE',
    inputBorder: '#7C8A9C',
    divider: '#E1E7EC',
    accent: '#FFC107',
    onAccent: '#1E293B',
    board: '#00695C',
    chalk: '#FFFFFF',
    scrim: 'rgba(15, 23, 26, 0.55)',
    shadow: 'rgba(30, 41, 59, 0.10)',
    tuition: '#1D5FBF',
    tuitionTint: '#E5EEFC',
    hobby: '#B02A6F',
    hobbyTint: '#FCE8F2',
    fitness: '#B4430B',
    fitnessTint: '#FFEDE1',
    language: '#6340BF',
    languageTint: '#EEE9FC',
    preschool: '#3F7013',
    preschoolTint: '#EDF7DC',
  },
  dark: {
    primary: '#4DD0C1',
    primaryTint: '#123733',
    onPrimary: '#0F171A',
    background: '#0F171A',
    card: '#1A2529',
    text: '#E8EEF2',
    muted: '#A3B1BF',
    mutedTint: '#263338',
    success: '#6FD58A',
    successTint: '#173523',
    warning: '#FFCA45',
    warningTint: '#3A2F10',
    danger: '#FF8A93',
    dangerTint: '#411E24',
    inputBorder: '#6B7A89',
    divider: '#2C3A40',
    accent: '#FFC107',
    onAccent: '#1E293B',
    board: '#0B4A42',
    chalk: '#FFFFFF',
    scrim: 'rgba(0, 0, 0, 0.65)',
    shadow: 'rgba(0, 0, 0, 0.35)',
    tuition: '#8FBAFF',
    tuitionTint: '#182C4B',
    hobby: '#F79AC8',
    hobbyTint: '#431B31',
    fitness: '#FFAB7A',
    fitnessTint: '#432515',
    language: '#BFA8FF',
    languageTint: '#2C234D',
    preschool: '#AEDB72',
    preschoolTint: '#263615',
  },
};
