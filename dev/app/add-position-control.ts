import { refreshLocationAccess } from '@tidecall/app/src/features/position/use-location-access';
import type { Locator } from '@tidecall/app/src/services/locator/locator';
import type { Coordinates } from '@tidecall/core/position/coordinates';
import { pretendPosition } from './browser-locator';

const KEY = 'tidecall.preview-position';
const REAL = 'Where this computer is';
const PLACES: Record<string, Coordinates> = {
  'At sea off Tai O': { lat: 22.2471, lng: 113.8402 },
  'Sham Wan, Lamma': { lat: 22.1905, lng: 114.1372 },
  'In Macau waters': { lat: 22.13, lng: 113.61 },
};

/** A menu beside the preview's phone, so that a laptop anywhere can be in Hong Kong waters. */
export function addPositionControl(locator: Locator): void {
  const menu = document.createElement('select');
  menu.append(...[REAL, ...Object.keys(PLACES)].map((name) => new Option(name)));
  menu.value = localStorage.getItem(KEY) ?? REAL;
  pretendPosition(PLACES[menu.value]);
  menu.onchange = () => {
    localStorage.setItem(KEY, menu.value);
    pretendPosition(PLACES[menu.value]);
    void refreshLocationAccess(locator);
  };

  const controls = document.createElement('aside');
  controls.id = 'preview-controls';
  controls.innerHTML =
    '<label>Pretend this phone is</label><p>A pin that is already set stays where it is.</p>';
  controls.firstElementChild?.append(menu);
  document.body.after(controls);
}
