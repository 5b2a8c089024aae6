const {FONTS, PALETTES} = require('./src/components/ui/theme');

const mapPalette = (palette, mapEntry) =>
  Object.fromEntries(Object.entries(palette).map(mapEntry));
const toCssVariables = palette =>
  mapPalette(palette, ([name, value]) => [`--${name}`, value]);

// Spacing is in px and font sizes in rem, so only text follows the font scale.
const SPACING_STEPS = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10, 11, 12, 14, 16, 20, 24, 28, 32, 40,
  56,
];

module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  // Ordinary words in the source that Tailwind would mistake for web-only classes.
  blocklist: [
    'block',
    'blur',
    'filter',
    'fixed',
    'inline',
    'outline',
    'static',
    'tabular-nums',
    'transform',
  ],
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapPalette(PALETTES.light, ([name]) => [name, `var(--${name})`]),
    },
    fontFamily: {
      inter: FONTS.regular,
      'inter-semibold': FONTS.semibold,
      'inter-bold': FONTS.bold,
    },
    spacing: Object.fromEntries(
      SPACING_STEPS.map(step => [step, `${step * 4}px`]),
    ),
    borderRadius: {
      md: '6px',
      lg: '10px',
      xl: '14px',
      '2xl': '20px',
      full: '999px',
    },
  },
  plugins: [
    ({addBase}) =>
      addBase({
        ':root': toCssVariables(PALETTES.light),
        '@media (prefers-color-scheme: dark)': {
          ':root': toCssVariables(PALETTES.dark),
        },
      }),
  ],
};
