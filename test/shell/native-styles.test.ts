import { FONT_FAMILY } from '@tidecall/app/src/config/theme';
import { execa } from 'execa';
import { expect, test } from 'vitest';

test.each(['ios', 'android'])('font-sans compiles to the embedded font on %s', async (platform) => {
  const { stdout: css } = await execa('tailwindcss', ['--input', 'global.css'], {
    cwd: 'app',
    preferLocal: true,
    env: { NATIVEWIND_OS: platform },
  });
  expect(/\.font-sans {[^}]*}/.exec(css)?.[0]).toContain(FONT_FAMILY);
});
