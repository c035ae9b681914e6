// Redraws app/assets and api/assets from the mark: npx tsx dev/scripts/draw-icons.ts
import { fileURLToPath } from 'node:url';

import { MARK, MARK_VARIANTS } from '@tidecall/app/src/art/mark';

import { renderDrawing } from './render-drawing';

const icons = {
  // The App Store refuses an icon that has an alpha channel.
  icon: renderDrawing(MARK_VARIANTS.fullBleed, 1024).removeAlpha(),
  'adaptive-icon': renderDrawing(MARK_VARIANTS.adaptive, 1024),
  'monochrome-icon': renderDrawing(MARK_VARIANTS.adaptiveGlyph, 1024),
  'splash-icon': renderDrawing(MARK_VARIANTS.round, 1024),
  'notification-icon': renderDrawing(MARK_VARIANTS.glyph, 96),
  favicon: renderDrawing(MARK, 48),
};

for (const [name, image] of Object.entries(icons)) {
  await image.toFile(fileURLToPath(new URL(`../../app/assets/${name}.png`, import.meta.url)));
}
await renderDrawing(MARK, 120).toFile(
  fileURLToPath(new URL('../../api/assets/mark.png', import.meta.url)),
);
