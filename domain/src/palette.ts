const light = {
  canvas: '#F5F4F0',
  surface: '#FFFFFF',
  sunken: '#ECEAE4',
  rule: '#DEDBD3',
  edge: '#7C8088',
  ink: '#171B21',
  muted: '#535A65',
  accent: '#0B5578',
  accentSoft: '#E1EEF5',
  onAccent: '#FFFFFF',
  good: '#17663A',
  goodSoft: '#E2F3E7',
  warn: '#7F4A00',
  warnSoft: '#FCEFD2',
  bad: '#AE2119',
  badSoft: '#FCE7E4',
};

export type Palette = typeof light;

const dark: Palette = {
  canvas: '#101317',
  surface: '#191D23',
  sunken: '#242A32',
  rule: '#2E353F',
  edge: '#7B8491',
  ink: '#EDEFF2',
  muted: '#A6AEBA',
  accent: '#7CC3E8',
  accentSoft: '#14323F',
  onAccent: '#06222F',
  good: '#7BD39B',
  goodSoft: '#15301F',
  warn: '#F0BE62',
  warnSoft: '#382A0E',
  bad: '#FF9C92',
  badSoft: '#401B18',
};

/** The colours shared by the app, its PDFs and the back office. */
export const palettes = { light, dark };
