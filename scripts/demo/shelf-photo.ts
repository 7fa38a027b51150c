import { createCanvas, loadImage } from '@napi-rs/canvas';

import type { Box, SegmentLayout } from '@/domain/layout';

/** In pixels. */
const HEIGHT = 1600;

/** Stands in for a visitor's photo of one bay. `pictures` are by product id, and the position `soldOutId` is left bare. */
export async function shelfPhoto(
  bay: SegmentLayout,
  pictures: ReadonlyMap<string, Buffer>,
  soldOutId?: string,
): Promise<Buffer> {
  const scale = HEIGHT / bay.height;
  const canvas = createCanvas(Math.round(bay.width * scale), HEIGHT);
  const pen = canvas.getContext('2d');
  const onCanvas = ({ x, y, width, height }: Box): [number, number, number, number] => [
    x * scale,
    HEIGHT - (y + height) * scale,
    width * scale,
    height * scale,
  ];
  const light = pen.createLinearGradient(0, 0, 0, HEIGHT);
  light.addColorStop(0, '#E7E2D8');
  light.addColorStop(1, '#A8A195');
  pen.fillStyle = light;
  pen.fillRect(0, 0, canvas.width, HEIGHT);
  Object.assign(pen, { fillStyle: '#F5F5F4', shadowColor: '#00000066', shadowBlur: 14, shadowOffsetY: 4 });

  for (const fixture of bay.fixtures) {
    for (const item of fixture.positions) {
      const picture = pictures.get(item.product.id);
      if (!picture || item.position.id === soldOutId) continue;
      const image = await loadImage(picture);
      const { facingsWide, facingsHigh } = item.position;
      const [width, height] = [item.width / facingsWide, item.height / facingsHigh];
      for (let pack = 0; pack < facingsWide * facingsHigh; pack++) {
        const x = fixture.x + item.x + (pack % facingsWide) * width;
        const y = fixture.y + item.y + Math.floor(pack / facingsWide) * height;
        pen.drawImage(image, ...onCanvas({ x, y, width, height }));
      }
    }
    pen.fillRect(...onCanvas(fixture));
  }
  return canvas.encode('jpeg');
}
