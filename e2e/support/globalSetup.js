import {servePreviewBuild} from './previewBuild.js';

export default async function setUpPreview() {
  const preview = await servePreviewBuild();
  process.env.PREVIEW_URL = preview.url;
  return preview.close;
}
