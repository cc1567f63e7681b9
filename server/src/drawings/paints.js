// Paint colours, each as it looks in sunlight, head on and in shade.

export const PAINTS = {
  White: { light: '#ffffff', base: '#e9edf1', dark: '#9aa5b1' },
  Silver: { light: '#f1f4f7', base: '#b4bcc5', dark: '#636c77' },
  Grey: { light: '#b3bcc6', base: '#646d78', dark: '#2b3037' },
  Black: { light: '#6f7c8c', base: '#20252c', dark: '#090b0e' },
  Blue: { light: '#7db8f5', base: '#1a5cb8', dark: '#0a2555' },
  Navy: { light: '#6684b8', base: '#1c3260', dark: '#0a132a' },
  Red: { light: '#ff7a70', base: '#c4161f', dark: '#55070e' },
  Maroon: { light: '#c4667a', base: '#701a2d', dark: '#2e0811' },
  Green: { light: '#8db89c', base: '#2f6149', dark: '#11281d' },
  Orange: { light: '#ffb974', base: '#e8681a', dark: '#7d2c07' },
  Yellow: { light: '#fff0a3', base: '#f2c018', dark: '#8f6606' },
  Bronze: { light: '#dfbd98', base: '#94693f', dark: '#422b17' },
  Beige: { light: '#f7eedb', base: '#cdbb98', dark: '#786a4f' },
};

export const TRIM = '#14171b';
export const CHROME = '#d5dbe1';
export const TAIL_LAMP = '#8f0d16';
export const TAIL_GLOW = '#ff5148';
