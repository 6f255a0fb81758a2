export type Scheme = 'light' | 'dark';
export type Tone = 'neutral' | 'brand' | 'clear' | 'caution' | 'high';
export type Gradient = readonly [string, string];

export interface Palette {
  page: string;
  card: string;
  selected: string;
  border: string;
  divider: string;
  text: string;
  secondary: string;
  link: string;
  danger: string;
  tile: Gradient;
  cardShadow: string;
  tones: Record<Tone, { fill: string; text: string; tint: string }>;
}

/** The same in both schemes. */
export const fixedColors = {
  lavender: '#9B8CF5',
  /** Text on `lavender` and on the brand gradient. */
  onBrand: '#1F1C31',
  /** Text and lines over a photo or the camera's view. */
  onPhoto: '#FFFFFF',
  behindPhoto: '#000000',
  scrim: 'rgba(0, 0, 0, 0.6)',
  actionShadow: '0 8px 20px rgba(155, 140, 245, 0.35)',
} as const;

export const gradients = {
  brand: ['#9B8CF5', '#FF8FC7'],
  night: ['#1F1C31', '#474071'],
} as const satisfies Record<string, Gradient>;

export const palettes: Record<Scheme, Palette> = {
  light: {
    page: '#F5F2FF',
    card: '#FFFFFF',
    selected: '#EFE9FF',
    border: '#E3DDF5',
    divider: '#F0EAFB',
    text: '#423B5C',
    secondary: '#6B6389',
    link: '#6250C8',
    danger: '#B23A26',
    tile: ['#EDE9FF', '#FCE8F4'],
    cardShadow: '0 6px 18px rgba(155, 140, 245, 0.1)',
    tones: {
      neutral: { fill: '#A79FC2', text: '#6B6389', tint: '#F0EAFB' },
      brand: { fill: '#9B8CF5', text: '#6250C8', tint: '#EFE9FF' },
      clear: { fill: '#3FAE8B', text: '#1F7358', tint: '#E1F5EE' },
      caution: { fill: '#FFB648', text: '#8F5200', tint: '#FFF1D8' },
      high: { fill: '#FF6B5B', text: '#B23A26', tint: '#FFE6E1' },
    },
  },
  dark: {
    page: '#1F1C31',
    card: '#2C2845',
    selected: '#3D3763',
    border: '#474071',
    divider: '#383356',
    text: '#F5F2FF',
    secondary: '#C9C0E0',
    link: '#C4BAFF',
    danger: '#FFB3A8',
    tile: ['#3D3763', '#4D3659'],
    cardShadow: '0 6px 18px rgba(0, 0, 0, 0.18)',
    tones: {
      neutral: { fill: '#A79FC2', text: '#C9C0E0', tint: '#383356' },
      brand: { fill: '#9B8CF5', text: '#C4BAFF', tint: '#3D3763' },
      clear: { fill: '#3FAE8B', text: '#8FE3C6', tint: '#1E3F38' },
      caution: { fill: '#FFB648', text: '#FFD48F', tint: '#47371F' },
      high: { fill: '#FF6B5B', text: '#FFB3A8', tint: '#4D2A30' },
    },
  },
};
