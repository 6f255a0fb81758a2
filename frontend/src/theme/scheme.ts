import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Palette, type Scheme } from './palettes';

/** The root gives it the system's setting. A part that is always night gives it `dark`. */
export const SchemeContext = createContext<Scheme>('light');

export function usePalette(): Palette {
  return palettes[useContext(SchemeContext)];
}

/** Returns a hook that gives the styles for the current scheme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (palette: Palette) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (scheme: Scheme) =>
    (sheets[scheme] ??= StyleSheet.create(describe(palettes[scheme])));
  return function useStyles() {
    return sheetFor(useContext(SchemeContext));
  };
}
