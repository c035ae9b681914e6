import phone from '../app/tailwind.config';

// A phone falls back to its own Chinese font; a laptop may have none.
export default {
  ...phone,
  theme: {
    ...phone.theme,
    extend: {
      ...phone.theme.extend,
      fontFamily: {
        sans: [...phone.theme.extend.fontFamily.sans, 'var(--chinese-fonts)', 'sans-serif'],
      },
    },
  },
};
