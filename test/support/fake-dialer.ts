/** Notes each number dialled. With `canDial` off it is a tablet. */
export function createFakeDialer() {
  const phone = { dialled: [] as string[], canDial: true };
  return {
    phone,
    async dial(number: string) {
      if (!phone.canDial) throw new Error(`Unable to open URL: tel:${number}`);
      phone.dialled.push(number);
    },
  };
}
