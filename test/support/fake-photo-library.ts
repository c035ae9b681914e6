import type { PickedPhoto } from '@tidecall/app/src/services/photo-library/photo-library';

export function createFakePhotoLibrary() {
  const phone = {
    /** What the person picks next. */
    choice: [] as PickedPhoto[],
    /** What Android holds for an app that it ended behind the picker. */
    pending: [] as PickedPhoto[],
  };
  return {
    phone,
    pick: async () => phone.choice.splice(0),
    recoverPicked: async () => phone.pending.splice(0),
  };
}
