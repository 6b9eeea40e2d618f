import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { MAX_APP_WIDTH, PALETTES, type Palette } from './src/config/theme';

function variablesOf(palette: Palette): Record<string, string> {
  return Object.fromEntries(
    Object.entries(palette).map(([token, hex]) => [`--${token}`, Buffer.from(hex.slice(1), 'hex').join(' ')]),
  );
}

export default {
  content: ['./src/{app,components}/**/*.{ts,tsx}', './dev/adapters/**/*.tsx'],
  presets: [nativewind],
  darkMode: 'class',
  theme: {
    // Tailwind's own palette is left out, so a screen can only name a token.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(PALETTES.light).map((token) => [token, `rgb(var(--${token}) / <alpha-value>)`]),
      ),
    },
    extend: {
      borderRadius: { photo: '10px', row: '12px', card: '16px', sheet: '24px', bar: '36px' },
      maxWidth: { app: `${MAX_APP_WIDTH}px` },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({ ':root': variablesOf(PALETTES.light), '.dark:root': variablesOf(PALETTES.dark) }),
    ),
  ],
} satisfies Config;
