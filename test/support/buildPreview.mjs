import { build } from 'vite';

export default async function buildPreview() {
  await build({ configFile: 'dev/vite.config.mts' });
}
