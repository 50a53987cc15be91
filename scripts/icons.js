// Draws the app's icon and splash mark from apps/mobile/assets/mark.svg: `node scripts/icons.js`.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const asset = (name) => fileURLToPath(new URL(`../apps/mobile/assets/${name}`, import.meta.url));
const mark = () => sharp(asset('mark.svg'));

await mark().png().toFile(asset('mark.png'));

// iOS masks only the corners and takes no transparency.
await mark()
  .extract({ left: 128, top: 128, width: 768, height: 768 })
  .resize(1024)
  .flatten({ background: '#0A1215' })
  .png()
  .toFile(asset('icon.png'));
