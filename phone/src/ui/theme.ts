import { COLORS, type Colors, type ColorScheme } from '@pc-mouse-control/presentation/tokens';
import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

function createPaperTheme(baseTheme: MD3Theme, colors: Colors): MD3Theme {
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      ...colors,
      background: colors.surface,
      onBackground: colors.onSurface,
      secondary: colors.primary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.onPrimaryContainer,
      surfaceVariant: colors.surfaceContainerHigh,
      backdrop: colors.scrim,
    },
  };
}

export const PAPER_THEMES: Record<ColorScheme, MD3Theme> = {
  light: createPaperTheme(MD3LightTheme, COLORS.light),
  dark: createPaperTheme(MD3DarkTheme, COLORS.dark),
};

export function useColors(): Colors {
  return COLORS[useTheme().dark ? 'dark' : 'light'];
}
