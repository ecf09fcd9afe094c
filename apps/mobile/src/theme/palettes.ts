const light = {
  scheme: 'light' as 'light' | 'dark',
  ground: '#FAF8F2',
  card: '#F0EDE3',
  field: '#FFFFFF',
  divider: '#DFDBCE',
  outline: '#80867A',
  ink: '#1A211B',
  muted: '#515A4F',
  accent: '#1D6B3C',
  onAccent: '#FFFFFF',
  accentTint: '#DBEBD8',
  warning: '#7A4B00',
  warningTint: '#FBE9C1',
  danger: '#A8231B',
  dangerTint: '#FADFDA',
  info: '#34506E',
  infoTint: '#DFE7F0',
};

export type Palette = Readonly<typeof light>;

const dark: Palette = {
  scheme: 'dark',
  ground: '#121612',
  card: '#1F251F',
  field: '#171C17',
  divider: '#333B32',
  outline: '#7F897C',
  ink: '#ECEFE7',
  muted: '#AEB7A9',
  accent: '#83D19A',
  onAccent: '#08260F',
  accentTint: '#1E3A27',
  warning: '#F2C56B',
  warningTint: '#3D2F10',
  danger: '#FFA79C',
  dangerTint: '#481D19',
  info: '#B0C9E6',
  infoTint: '#233243',
};

export const PALETTES = { light, dark };

/** A meaning with a colour, and a tint for that colour to stand on. */
export type Tone = 'accent' | 'warning' | 'danger' | 'info';

export type Ink = Tone | 'ink' | 'muted' | 'onAccent' | 'ground';
