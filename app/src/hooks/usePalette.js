import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

export const usePalette = () => useTheme().palette;

/** Makes a hook for a style sheet that is built once for each palette. */
export function themedSheet(describe) {
  const sheets = new Map();
  return function useSheet() {
    const palette = usePalette();
    if (!sheets.has(palette)) {
      sheets.set(palette, StyleSheet.create(describe(palette)));
    }
    return sheets.get(palette);
  };
}
