const { colors, radius } = require('./src/theme/tokens.json');

const toKebabCase = name => name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      // ThemeProvider sets these variables, so one class is right in both themes.
      colors: Object.fromEntries(
        Object.keys(colors.light).map(name => [toKebabCase(name), `var(--${name})`]),
      ),
      borderRadius: Object.fromEntries(
        Object.entries(radius).map(([name, pixels]) => [name, `${pixels}px`]),
      ),
    },
  },
};
