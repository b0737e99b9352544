import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { APP_DIR } from './run-expo.mts';

const BLUE = '#1D5BD6';

/** A magnifying glass over a barcode. `scale` keeps it inside the part of an icon that launchers never crop. */
function icon({ ink, ground, scale }: { ink: string; ground: string; scale: number }): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"><title>소비자 안전</title>
<rect width="100" height="100" fill="${ground}"/>
<g transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="none" stroke="${ink}" stroke-linecap="round">
<circle cx="46" cy="46" r="24" stroke-width="7"/><path d="M64 64 79 79" stroke-width="9"/>
<path d="M35 38v16M50.5 38v16" stroke-width="3"/><path d="M42.5 38v16M57 38v16" stroke-width="5"/></g></svg>
`;
}

const onBlue = icon({ ink: '#FFFFFF', ground: BLUE, scale: 0.88 });
const pictures: [path: string, svg: string, size: number][] = [
  ['assets/icon.png', onBlue, 1024],
  ['assets/adaptive-icon.png', icon({ ink: '#FFFFFF', ground: 'none', scale: 0.62 }), 1024],
  ['assets/notification-icon.png', icon({ ink: '#FFFFFF', ground: 'none', scale: 1.3 }), 96],
  ['assets/splash.png', icon({ ink: '#3B78F0', ground: 'none', scale: 1 }), 512],
  ['public/icons/icon-192.png', onBlue, 192],
  ['public/icons/icon-512.png', onBlue, 512],
];

await writeFile(join(APP_DIR, 'public/icons/icon.svg'), onBlue);
for (const [path, svg, size] of pictures) {
  await sharp(Buffer.from(svg), { density: size }).resize(size).png().toFile(join(APP_DIR, path));
}
