import { writeFileSync } from 'node:fs';

import JsBarcode from 'jsbarcode';
import { chromium } from 'playwright-core';

import { findChromium } from './chromium';

const [WIDTH, HEIGHT] = [640, 480];
const BAR_PIXELS = 4;
const [INK, PAPER, NO_COLOUR] = [30, 220, 128];

/** Writes a one-frame Y4M film of a barcode. Chromium reads the file anew each time the camera starts. */
export function holdUpBarcode(film: string, code: string, format = 'EAN13') {
  const drawn: { encodings?: { data: string }[] } = {};
  JsBarcode(drawn, code, { format, flat: true });
  const bars = drawn.encodings!.map(({ data }) => data).join('');
  const left = (WIDTH - bars.length * BAR_PIXELS) / 2;
  const frame = Buffer.alloc(WIDTH * HEIGHT * 1.5, NO_COLOUR);
  for (let y = 0; y < HEIGHT; y++) {
    for (let x = 0; x < WIDTH; x++) {
      const isBar = Math.abs(y - HEIGHT / 2) < 80 && bars[Math.floor((x - left) / BAR_PIXELS)] === '1';
      frame[y * WIDTH + x] = isBar ? INK : PAPER;
    }
  }
  writeFileSync(film, Buffer.concat([Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip C420jpeg\nFRAME\n`), frame]));
}

/** Its camera shows `film`, to a context that has been granted `camera`. */
export function launchWithCamera(film: string) {
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-quic',
      '--disable-gpu',
      '--deny-permission-prompts',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${film}`,
    ],
  });
}
