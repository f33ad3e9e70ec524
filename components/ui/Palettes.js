// LOOK.md explains these. Each tone is [ground, ink].
export const PALETTES = {
  light: {
    primary: '#1f47ad',
    onPrimary: '#ffffff',
    background: '#eef2fb',
    surface: '#fbfcff',
    ink: '#111828',
    mutedInk: '#4a5470',
    outline: '#737e9c',
    hairline: '#c2cbe2',
    tones: {
      accent: ['#d9e3ff', '#17388c'],
      good: ['#d3f2e2', '#0b5a38'],
      caution: ['#ffeab8', '#694400'],
      danger: ['#ffdfe1', '#a0152b'],
      neutral: ['#e1e6f2', '#3c465f']
    }
  },
  dark: {
    primary: '#a9c1ff',
    onPrimary: '#0a2466',
    background: '#05070d',
    surface: '#0f1420',
    ink: '#eef2fd',
    mutedInk: '#aab4cf',
    outline: '#7c87a5',
    hairline: '#323b54',
    tones: {
      accent: ['#1b3272', '#d3dfff'],
      good: ['#0d3826', '#8fe6bb'],
      caution: ['#3b2b05', '#ffd479'],
      danger: ['#4a121c', '#ffb6bf'],
      neutral: ['#222a3d', '#c6cee4']
    }
  }
};
