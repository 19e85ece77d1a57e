import tokens from './tokens.json';

export type ColorScheme = 'light' | 'dark';
export type ColorName = keyof typeof tokens.colors.light;
type CategoryName = keyof typeof tokens.categoryColors;

export interface Tint {
  foreground: string;
  background: string;
}

export interface Theme {
  scheme: ColorScheme;
  colors: Record<ColorName, string>;
  getCategoryTint: (category: CategoryName) => Tint;
}

function createTheme(scheme: ColorScheme): Theme {
  return {
    scheme,
    colors: tokens.colors[scheme],
    getCategoryTint: category => tokens.categoryColors[category][scheme],
  };
}

export const themes: Record<ColorScheme, Theme> = {
  light: createTheme('light'),
  dark: createTheme('dark'),
};

/** Colours of controls drawn over a photo or video, which are the same in both themes. */
export const mediaOverlay: Tint = { foreground: '#FFFFFF', background: 'rgba(13, 23, 30, 0.72)' };

export const { radius } = tokens;
