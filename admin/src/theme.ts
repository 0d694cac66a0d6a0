/** The colours of LOOK.md on react-admin's dark theme. */
import { createTheme } from '@mui/material';
import { defaultDarkTheme } from 'react-admin';

export const theme = createTheme({
  ...defaultDarkTheme,
  palette: {
    mode: 'dark',
    primary: { main: '#C9F53A', contrastText: '#08090E' },
    secondary: { main: '#9D8CFF' },
    error: { main: '#FF6B7A', contrastText: '#08090E' },
    success: { main: '#C9F53A' },
    warning: { main: '#FF9F45' },
    background: { default: '#08090E', paper: '#111320' },
    text: { primary: '#F3F4F8', secondary: '#A9AFC2' },
    divider: '#252A3E',
  },
  shape: { borderRadius: 8 },
  typography: { fontFamily: 'system-ui, sans-serif' },
  components: {
    ...defaultDarkTheme.components,
    RaToolbar: { styleOverrides: { root: { backgroundColor: '#1A1D2D' } } },
  },
});
