import path from 'node:path';

import react from '@vitejs/plugin-react';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';

export default defineConfig({
  plugins: [react()],
  css: {
    postcss: { plugins: [tailwindcss(path.join(import.meta.dirname, 'tailwind.config.js'))] },
  },
});
