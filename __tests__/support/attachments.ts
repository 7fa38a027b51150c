import type { Page } from 'playwright-core';

import { button } from './browser';

interface ChosenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** A real JPEG of 4 by 3, painted by the browser. */
export async function aPhoto(page: Page, name = 'shelf.jpg', width = 640): Promise<ChosenFile> {
  const dataUrl = await page.evaluate((width) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height: width * 0.75 });
    const pen = canvas.getContext('2d')!;
    pen.scale(width / 640, width / 640);
    for (let box = 0; box < 48; box++) {
      pen.fillStyle = `hsl(${box * 37} 60% 60%)`;
      pen.fillRect((box % 8) * 80 + 4, Math.floor(box / 8) * 80 + 4, 72, 72);
    }
    return canvas.toDataURL('image/jpeg');
  }, width);
  return { name, mimeType: 'image/jpeg', buffer: Buffer.from(dataUrl.split(',')[1], 'base64') };
}

/** A silent WebM file that states its length, as a camera's does. */
export function aVideo(seconds: number, name = 'aisle.webm'): ChosenFile {
  const element = (id: string, ...parts: (Buffer | string)[]) => {
    const body = Buffer.concat(parts.map((part) => (typeof part === 'string' ? Buffer.from(part, 'hex') : part)));
    return Buffer.concat([Buffer.from(id, 'hex'), Buffer.from([0x40 | (body.length >> 8), body.length]), body]);
  };
  const duration = Buffer.alloc(8);
  duration.writeDoubleBE(seconds * 1000);
  // One VP8 key frame of a single pixel.
  const frame = '3001009d012a0100010002003425a400037000fefb940000';
  const buffer = Buffer.concat([
    element('1a45dfa3', '4282847765626d'),
    element(
      '18538067',
      element('1549a966', element('2ad7b1', '0f4240'), element('4489', duration)),
      element(
        '1654ae6b',
        element('ae', 'd7810173c58101838101', element('86', Buffer.from('V_VP8')), element('e0', 'b08101ba8101')),
      ),
      element('1f43b675', 'e78100', element('a3', '81000080', frame)),
    ),
  ]);
  return { name, mimeType: 'video/webm', buffer };
}

export async function openAttachmentsTab(page: Page) {
  await page.getByRole('radio', { name: /^Attachments/ }).tap();
}

/** Taps one of the tab's buttons and answers the browser's file picker. */
export async function choose(page: Page, source: string, ...files: ChosenFile[] | [path: string]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, source).tap()]);
  await chooser.setFiles(files as ChosenFile[] | string[]);
}

export function fileCard(page: Page, name: string) {
  return page.getByTestId(/^attachment-[0-9a-f]{8}/).filter({ hasText: name, visible: true });
}

export async function fileIs(page: Page, name: string, state: string) {
  await fileCard(page, name).getByTestId('attachment-state').filter({ hasText: state }).waitFor();
}
