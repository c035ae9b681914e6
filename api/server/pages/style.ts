/** The roles of the app's theme that the pages use. A test keeps the values equal. */
export const PAGE_PALETTES = {
  light: {
    page: '#fbfdff',
    'page-end': '#eef5fb',
    card: '#ffffff',
    line: '#dce8f4',
    edge: '#7c8fa3',
    ink: '#161c22',
    muted: '#3f4e5b',
    accent: '#124f88',
    'on-accent': '#ffffff',
    alarm: '#991b1b',
    'on-alarm': '#ffffff',
    danger: '#991b1b',
    'danger-tint': '#fef0f0',
  },
  dark: {
    page: '#09131d',
    'page-end': '#09131d',
    card: '#0e1824',
    line: '#2a3e52',
    edge: '#5d748b',
    ink: '#f2f7fc',
    muted: '#b8c7d6',
    accent: '#7dd3fc',
    'on-accent': '#09131d',
    alarm: '#a61b1b',
    'on-alarm': '#ffffff',
    danger: '#fdb0b0',
    'danger-tint': '#35161b',
  },
};

const formatVariables = (palette: Record<string, string>) =>
  Object.entries(palette)
    .map(([role, colour]) => `--${role}: ${colour};`)
    .join(' ');

export const STYLE = `
@font-face { font-family: Atkinson; src: url(assets/regular.ttf); font-display: swap }
@font-face { font-family: Atkinson; src: url(assets/bold.ttf); font-display: swap; font-weight: 700 }
:root { color-scheme: light dark; ${formatVariables(PAGE_PALETTES.light)} }
@media (prefers-color-scheme: dark) { :root { ${formatVariables(PAGE_PALETTES.dark)} } }
* { box-sizing: border-box; margin: 0 }
html { min-height: 100%; background: var(--page) linear-gradient(var(--page), var(--page-end)) }
body { max-width: 40rem; margin: 0 auto; padding: 1rem 1rem 2rem; color: var(--ink);
  font: 1.0625rem/1.5 Atkinson, system-ui, sans-serif; overflow-wrap: anywhere }
body, main, form { display: grid; gap: 1rem }
h1 { font-size: 1.625rem; line-height: 1.25; margin-top: .5rem }
h2 { font-size: 1.25rem; line-height: 1.3 }
a { color: var(--accent); font-weight: 700; display: flex; align-items: center; min-height: 2.75rem }
a:active, button:active { opacity: .7 }
:focus-visible { outline: 3px solid var(--accent); outline-offset: 2px }
header, nav, .brand { display: flex; flex-wrap: wrap; align-items: center; gap: .5rem }
header { justify-content: space-between; gap: .75rem }
.brand { gap: .75rem; font-size: 1.375rem; font-weight: 700 }
nav a { padding: 0 1rem; border: 1px solid var(--edge); border-radius: 2rem; font-size: .9375rem;
  background: var(--card); color: var(--ink); text-decoration: none }
nav a[aria-current] { background: var(--accent); border-color: var(--accent); color: var(--on-accent) }
section, form { padding: 1rem; border: 1px solid var(--line); border-radius: 1.5rem;
  background: var(--card); box-shadow: 0 8px 18px rgba(13, 95, 168, .07) }
section, .field { display: grid; gap: .5rem }
section a + a { margin-top: -.5rem }
label { font-weight: 700 }
small { color: var(--muted); font-size: .9375rem }
input, button { width: 100%; min-height: 3.5rem; padding: 0 1rem; border-radius: 1rem; font: inherit }
input { border: 1px solid var(--edge); background: var(--card); color: inherit }
button { border: 0; background: var(--alarm); color: var(--on-alarm); font-weight: 700; cursor: pointer }
[role=alert] { padding: .75rem 1rem; border-radius: 1rem; font-weight: 700;
  background: var(--danger-tint); color: var(--danger) }
footer { display: flex; justify-content: center }`;
