import type { Sharing } from '@tidecall/app/src/services/sharing/sharing';
import { showToast } from '@tidecall/app/src/stores/toast';
import { formatDecimalDegrees } from '@tidecall/core/position/format';

/** A download or a toast stands in for the share sheet and the maps app. */
export const browserSharing: Sharing = {
  async shareFile({ uri, headers }, baseName, type) {
    const response = await fetch(uri, { headers });
    if (!response.ok) throw new Error(`The download failed with status ${response.status}`);
    const href = URL.createObjectURL(await response.blob());
    Object.assign(document.createElement('a'), { href, download: `${baseName}.${type}` }).click();
    URL.revokeObjectURL(href);
  },
  // A download belongs to the browser.
  deleteSharedFiles: async () => undefined,
  shareText: async (message) => showToast(`A phone would share:\n${message}`),
  openMapsApp: async (position) =>
    showToast(`A phone would open its maps app at ${formatDecimalDegrees(position)}`),
};
