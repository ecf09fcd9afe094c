import { memoize } from 'es-toolkit';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type Palette, PALETTES } from './palettes';

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;

export const RADIUS = { field: 12, card: 16, sheet: 24, pill: 999 } as const;

/** The least width and height of anything that can be pressed. */
export const TARGET = 48;

export const PaletteContext = createContext<Palette>(PALETTES.light);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Returns a hook that gives the styles for the palette in use. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles
): () => Styles {
  const stylesFor = memoize((palette: Palette) => StyleSheet.create(build(palette)));
  return function useStyles() {
    return stylesFor(usePalette());
  };
}
