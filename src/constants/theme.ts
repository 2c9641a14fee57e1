export const color = {
  background: '#13110F',
  surface: '#1D1A17',
  surfaceRaised: '#292521',
  surfaceSelected: '#38322C',
  border: '#FFEED617',
  borderStrong: '#FFEED62E',
  markMuted: '#A19B9380',
  scrim: '#00000087',
  textPrimary: '#F3ECE1',
  textPassage: '#E3DACB',
  textPreview: '#C6BEB1',
  textMuted: '#A19B93',
  accent: '#F0AC52',
  accentBorder: '#F0AC5266',
  accentSurface: '#2A2015',
  onAccent: '#1C1206',
  highlight: '#F0AC5233',
  highlightOverlap: '#F0AC5257',
  highlightText: '#FBE7C6',
  tension: '#EE8560',
  echo: '#E8CC7C',
  silence: '#DDCDB8',
  danger: '#F58073',
  dangerSurface: '#3A1C19',
} as const;

export type ColorName = keyof typeof color;

export const gradient = {
  accent: ['#F6BE6A', '#E98F45'],
  backdrop: ['#3A2412', '#1B1611', color.background],
  raised: ['#302B26', '#25211D'],
  topEdge: [color.background, '#13110FD9', '#13110F00'],
  bottomEdge: ['#13110F00', '#13110FD9', color.background, color.background],
} as const;

export const shadow = {
  floating: '0px 8px 24px #00000080',
  glow: '0px 0px 56px #F0AC5240',
} as const;

/** One family a font file: Android does not select a custom font by weight or style. */
export const fontFamily = {
  serif: 'Literata_400Regular',
  serifItalic: 'Literata_400Regular_Italic',
  serifSemiBold: 'Literata_600SemiBold',
  sans: 'Inter_400Regular',
  sansSemiBold: 'Inter_600SemiBold',
} as const;

export const typography = {
  figure: { fontFamily: fontFamily.serifSemiBold, fontSize: 40, lineHeight: 48 },
  titleLarge: { fontFamily: fontFamily.serifSemiBold, fontSize: 34, lineHeight: 42 },
  titleMedium: { fontFamily: fontFamily.serifSemiBold, fontSize: 26, lineHeight: 32 },
  titleDialog: { fontFamily: fontFamily.serifSemiBold, fontSize: 22, lineHeight: 28 },
  titleSmall: { fontFamily: fontFamily.serifSemiBold, fontSize: 18, lineHeight: 24 },
  titleCompact: { fontFamily: fontFamily.serifSemiBold, fontSize: 16, lineHeight: 22 },
  passage: { fontFamily: fontFamily.serif, fontSize: 19, lineHeight: 31 },
  proseLarge: { fontFamily: fontFamily.serif, fontSize: 26, lineHeight: 36 },
  prose: { fontFamily: fontFamily.serif, fontSize: 17, lineHeight: 27 },
  proseSmall: { fontFamily: fontFamily.serif, fontSize: 15, lineHeight: 22 },
  preview: { fontFamily: fontFamily.serif, fontSize: 14, lineHeight: 20 },
  quote: { fontFamily: fontFamily.serifItalic, fontSize: 17, lineHeight: 27 },
  quoteSmall: { fontFamily: fontFamily.serifItalic, fontSize: 15, lineHeight: 22 },
  lead: { fontFamily: fontFamily.sans, fontSize: 17, lineHeight: 26 },
  control: { fontFamily: fontFamily.sans, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamily.sans, fontSize: 15, lineHeight: 21 },
  button: { fontFamily: fontFamily.sansSemiBold, fontSize: 16, lineHeight: 22 },
  buttonSmall: { fontFamily: fontFamily.sansSemiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamily.sans, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamily.sansSemiBold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fontFamily.sansSemiBold, fontSize: 11, lineHeight: 16 },
  chartLabel: { fontFamily: fontFamily.sansSemiBold, fontSize: 12, lineHeight: 15 },
  lineNumber: { fontFamily: fontFamily.serifItalic, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamily.sansSemiBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const;

export type TypographyName = keyof typeof typography;

/** Passage metrics, as multiples of the reader's font size. */
export const passageScale = {
  lineHeight: 31 / 19,
  verseLineHeight: 28 / 19,
  lineGap: 0.6,
  paragraphGap: 0.95,
  stanzaGap: 1.7,
  indentColumn: 0.4,
} as const;

/** Caps on the system font scale, for text that is already large or cannot reflow. */
export const maxFontScale = { compact: 1.2, title: 1.4 } as const;

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, margin: 20, xl: 24, xxl: 32 } as const;

export const corners = {
  track: { borderRadius: 4 },
  badge: { borderRadius: 8, borderCurve: 'continuous' },
  chip: { borderRadius: 12, borderCurve: 'continuous' },
  card: { borderRadius: 16, borderCurve: 'continuous' },
  dialog: { borderRadius: 24, borderCurve: 'continuous' },
} as const;

export const size = {
  hairline: 1,
  rule: 2,
  track: 5,
  dot: 7,
  pageDot: 8,
  currentPageDot: 10,
  pageDots: 66,
  touchTarget: 44,
  chip: 34,
  control: 48,
  button: 52,
  bar: 56,
  barCompactButton: 48,
  tabGroup: 232,
  edgeFade: 28,
  badge: 26,
  node: 32,
  gutter: 32,
  maxCardIndent: 56,
  scrubber: 24,
  headerSide: 72,
  /** A list's large title has left the viewport at this offset. */
  titleCollapse: 64,
  headerCollapse: 140,
  swipeAction: 92,
  figureColumn: 72,
  numberField: 80,
  hypothesisField: 108,
  /** A title or a pasted quote grows to this height, then scrolls. */
  growingField: 108,
  illustration: 300,
  illustrationCard: 140,
  statusText: 310,
  dialogMaxWidth: 360,
  /** Below these window dimensions, layouts switch to their compact form. */
  narrowWindow: 360,
  veryNarrowWindow: 250,
  shortWindow: 660,
} as const;

/** Widths relative to the parent. */
export const relativeWidth = {
  maxIndent: '25%',
  pairedButton: '40%',
  dialogButton: '34%',
  echoPlot: '44%',
  toast: '90%',
} as const;

/** Sizes relative to the element's main dimension. The mark's are those of the app icon. */
export const proportion = {
  markRadius: 0.29,
  markGlyph: 0.62,
  markBaselineShift: 0.2,
  percentSign: 0.68,
  threeDigitFigure: 0.86,
  barFill: 0.6,
} as const;

export const iconSize = { small: 14, medium: 18, large: 22, hero: 32 } as const;

export const markSize = { small: 48, medium: 80, large: 96 } as const;

export const ringSize = {
  small: { diameter: 42, stroke: 3, fontSize: 12 },
  medium: { diameter: 52, stroke: 3.5, fontSize: 15 },
  large: { diameter: 76, stroke: 4, fontSize: 22 },
} as const;

export const chartSize = {
  barChartHeight: 52,
  minBarHeight: 7,
  maxBarWidth: 12,
  barRadius: 3,
  maxBarPitch: 24,
  plotHeight: 18,
  plotHeightLarge: 28,
  plotPadding: 3,
  tickWidth: 2,
  webHeight: 220,
  crowdedWebHeight: 280,
  minWebLabelWidth: 74,
  webLabelGap: 5,
  minNodeRadius: 6,
  maxNodeRadius: 13,
  maxLinkWidth: 3.5,
} as const;

export const opacity = { pressed: 0.6, disabled: 0.4, weakestLink: 0.25, strongestLink: 0.7 };

/** Milliseconds. */
export const duration = { fade: 200, page: 250, pulse: 900, spanMark: 2_500, toast: 3_000 };
