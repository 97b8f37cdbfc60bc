import { createContext, use } from 'react';

import { childTheme, type Theme } from './themes';

export const ThemeContext = createContext(childTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}
