import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { createContext, use, useMemo } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { palettes } from './colors';

const SchemeContext = createContext('light');

export function ThemeProvider({ children }) {
  return (
    <SchemeContext value={useColorScheme() === 'dark' ? 'dark' : 'light'}>
      {children}
    </SchemeContext>
  );
}

export const useColors = () => palettes[use(SchemeContext)];

/** Makes a hook that gives the style sheet of the current theme. */
export function themedStyles(describe) {
  const sheets = {
    light: StyleSheet.create(describe(palettes.light)),
    dark: StyleSheet.create(describe(palettes.dark)),
  };
  return function useStyles() {
    return sheets[use(SchemeContext)];
  };
}

export function useNavigationTheme() {
  const scheme = use(SchemeContext);
  return useMemo(() => {
    const { page, text, line, primary, danger } = palettes[scheme];
    return {
      ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
      colors: {
        background: page,
        card: page,
        border: line,
        notification: danger,
        text,
        primary,
      },
    };
  }, [scheme]);
}
