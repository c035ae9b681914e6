import type { Dialer } from '@tidecall/app/src/services/dialer/dialer';
import { showToast } from '@tidecall/app/src/stores/toast';

/** A `tel:` link would block the page, or place a real call from a laptop. A toast shows it instead. */
export const browserDialer: Dialer = {
  dial: async (phone) => showToast(`Preview: a phone would open tel:${phone}`),
};
