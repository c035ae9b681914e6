import type { Drawing, Gradient, Layer } from '@tidecall/app/src/art/drawing';
import sharp from 'sharp';

function element(
  name: string,
  attributes: Record<string, string | number | undefined>,
  ...children: string[]
): string {
  const given = Object.entries(attributes).filter(([, value]) => value !== undefined);
  return `<${name}${given.map(([key, value]) => ` ${key}="${value}"`).join('')}>${children.join('')}</${name}>`;
}

function gradientMarkup({ axis, stops }: Gradient, id: string): string {
  return element(
    axis ? 'linearGradient' : 'radialGradient',
    { id, gradientUnits: 'userSpaceOnUse', ...(axis ?? { cx: 0, cy: 0, r: 100 }) },
    ...stops.map(([offset, color, opacity]) =>
      element('stop', { offset, 'stop-color': color, 'stop-opacity': opacity }),
    ),
  );
}

function layerMarkup(layer: Layer, id: string): string {
  if ('layers' in layer) {
    const { clip, transform, layers } = layer;
    const children = layers.map((child, index) => layerMarkup(child, `${id}-${index}`));
    return element(
      'g',
      { transform },
      clip ? element('clipPath', { id }, element('path', { d: clip })) : '',
      element('g', { 'clip-path': clip && `url(#${id})` }, ...children),
    );
  }
  const { d, fill = 'none', stroke, width, opacity, holes } = layer;
  const path = element('path', {
    d,
    fill: typeof fill === 'string' ? fill : `url(#${id})`,
    'fill-rule': holes ? 'evenodd' : 'nonzero',
    'fill-opacity': opacity,
    stroke,
    'stroke-width': width,
    'stroke-opacity': opacity,
  });
  return typeof fill === 'string' ? path : gradientMarkup(fill, id) + path;
}

/** The picture that `DrawingView` shows in the app, as an image `width` pixels wide. */
export function renderDrawing(drawing: Drawing, width: number) {
  const svg = element(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      width,
      height: Math.round((width * drawing.height) / drawing.width),
      viewBox: `0 0 ${drawing.width} ${drawing.height}`,
      'stroke-linecap': 'round',
      'stroke-linejoin': 'round',
    },
    layerMarkup(drawing, 'art'),
  );
  return sharp(Buffer.from(svg));
}
