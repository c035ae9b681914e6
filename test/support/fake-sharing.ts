/** Records what the app passes to other apps. */
export function createFakeSharing() {
  const phone = { sharedFiles: [], sharedTexts: [], openedPositions: [] };
  return {
    phone,
    shareFile: async (source, baseName, type) =>
      void phone.sharedFiles.push({ ...source, fileName: `${baseName}.${type}` }),
    deleteSharedFiles: async () => void phone.sharedFiles.splice(0),
    shareText: async (message) => void phone.sharedTexts.push(message),
    openMapsApp: async ({ lat, lng }) => void phone.openedPositions.push({ lat, lng }),
  };
}
