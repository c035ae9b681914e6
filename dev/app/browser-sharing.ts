import type { Sharing } from '@tidecall/app/src/services/sharing/sharing';

/** A download stands in for the share sheet. */
export const browserSharing: Sharing = {
  async shareCsv({ uri, headers }, fileName) {
    const response = await fetch(uri, { headers });
    if (!response.ok) throw new Error(`The download failed with status ${response.status}`);
    const href = URL.createObjectURL(await response.blob());
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },
};
