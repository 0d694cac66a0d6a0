import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/admin/',
  plugins: [react()],
  // Every page needs react-admin and MUI, so splitting the bundle would not reduce the download.
  build: { chunkSizeWarningLimit: 1500 },
});
