import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { dayPalette, nightPalette } from './palettes';

const dress = (base, palette) => ({
  ...base,
  palette,
  colors: {
    ...base.colors,
    primary: palette.primary,
    onPrimary: palette.onPrimary,
    primaryContainer: palette.info.soft,
    onPrimaryContainer: palette.info.onSoft,
    secondary: palette.info.ink,
    secondaryContainer: palette.info.soft,
    onSecondaryContainer: palette.info.onSoft,
    error: palette.danger.ink,
    background: palette.page,
    onBackground: palette.text,
    surface: palette.page,
    onSurface: palette.text,
    surfaceVariant: palette.neutral.soft,
    onSurfaceVariant: palette.muted,
    outline: palette.outline,
    outlineVariant: palette.line,
    backdrop: palette.scrim,
    elevation: {
      ...base.colors.elevation,
      level3: palette.raised,
    },
  },
});

export const dayTheme = dress(MD3LightTheme, dayPalette);
export const nightTheme = dress(MD3DarkTheme, nightPalette);
