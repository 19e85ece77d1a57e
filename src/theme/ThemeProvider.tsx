import { vars } from 'nativewind';
import { createContext, type ReactElement, type ReactNode, useContext, useMemo } from 'react';
import { StatusBar, View } from 'react-native';
import { type ColorScheme, type Theme, themes } from './themes';

const ThemeContext = createContext<Theme>(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

interface ThemeProviderProps {
  scheme: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactElement {
  const theme = themes[scheme];
  const colorVariables = useMemo(() => {
    const entries = Object.entries(theme.colors).map(([name, color]) => [`--${name}`, color]);
    return vars(Object.fromEntries(entries));
  }, [theme]);

  return (
    <ThemeContext.Provider value={theme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <View className="flex-1 bg-background" style={colorVariables}>
        {children}
      </View>
    </ThemeContext.Provider>
  );
}
