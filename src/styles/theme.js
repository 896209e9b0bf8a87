export const colors = {
  navy: '#1E3A6E',
  navyDeep: '#152C4F',
  navyTint: '#DDE7F5',
  navySoft: '#BDCFEA',
  link: '#1A56DB',
  linkTint: '#EBF5FF',
  linkWash: 'rgba(26, 86, 219, 0.08)',
  money: '#0F766E',
  moneyTint: '#D1FAE5',
  moneyOnNavy: '#5EEAD4',
  star: '#D49B3F',
  notice: '#8A5A0B',
  noticeTint: '#FCF3E1',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  text: '#0F172A',
  textSoft: '#475569',
  textMuted: '#5B6B82',
  onNavy: '#FFFFFF',
  onNavySoft: '#C7D4EC',
  glass: 'rgba(255, 255, 255, 0.11)',
  glassFaint: 'rgba(255, 255, 255, 0.06)',
  glassLine: 'rgba(255, 255, 255, 0.18)',
  page: '#F8FAFF',
  card: '#FFFFFF',
  border: '#E4E8EE',
  borderStrong: '#C9D3E0',
  quiet: '#EEF1F7',
  scrim: 'rgba(15, 23, 42, 0.5)',
  black: '#000000',
};

export const gradients = {
  button: [colors.navy, colors.navyDeep],
  hero: ['#1A2744', colors.navy, '#1A3A7A'],
};

/** Ink on a tint, each pair at a contrast of 4.5 or more. */
export const tones = {
  brand: { ink: colors.navy, tint: colors.navyTint },
  link: { ink: colors.link, tint: colors.linkTint },
  money: { ink: colors.money, tint: colors.moneyTint },
  notice: { ink: colors.notice, tint: colors.noticeTint },
  danger: { ink: colors.danger, tint: colors.dangerTint },
  quiet: { ink: colors.textSoft, tint: colors.quiet },
  price: { ink: colors.onNavy, tint: colors.money },
  glass: { ink: colors.onNavy, tint: colors.glass },
};

// One family for each weight: Android ignores fontWeight on a bundled font.
export const fonts = { regular: 'Mukta_400Regular', bold: 'Mukta_700Bold' };

export const fontSizes = {
  caption: 13,
  small: 15,
  body: 16,
  heading: 18,
  title: 20,
  headline: 24,
  figure: 32,
  display: 42,
};

export const space = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 24, xl: 32 };
export const radii = { tile: 12, card: 16, hero: 20, sheet: 28, round: 999 };
export const TOUCH_SIZE = 48;

/** A map pin holding a clock, in a 100 × 100 box. */
export const BRAND_MARK = {
  pin: 'M50 3a36 36 0 0 1 36 36c0 22-22 42-36 59C36 81 14 61 14 39A36 36 0 0 1 50 3Z',
  dial: 'M26 39a24 24 0 1 0 48 0a24 24 0 1 0-48 0Z',
  hands: 'M50 24v16l10 6',
};

export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(30, 58, 110, 0.05)' },
  hero: { boxShadow: '0 6px 14px rgba(30, 58, 110, 0.22)' },
  floating: { boxShadow: '0 8px 24px rgba(15, 23, 42, 0.18)' },
};
