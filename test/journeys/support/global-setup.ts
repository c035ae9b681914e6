import { buildPreview } from '../../support/preview-build';

export default async function globalSetup() {
  await buildPreview();
}
