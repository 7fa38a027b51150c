import { admitFile, nameWithExtension, type MeasuredFile } from '@/domain/media/admit-file';
import { contentTypeOf, HEIC } from '@/domain/media/content-type';
import { attachmentFields, MEGABYTE } from '@/domain/rows';

const DOCX = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';

function problemOf(file: Partial<MeasuredFile>) {
  try {
    admitFile({ name: 'a', mime: null, sizeBytes: 1, ...file });
    return null;
  } catch (error) {
    return (error as { problem: { reason: string } }).problem.reason;
  }
}

test.each([
  ['\xff\xd8\xff\xe1', 'a.png', 'image/jpeg'],
  ['\x89PNG\r\n', 'a', 'image/png'],
  ['RIFF\n\0\0\0WEBP', 'a', 'image/webp'],
  ['\0\0\0\x18ftypheic', 'IMG_1.jpeg', HEIC],
  ['\0\0\0\x18ftypmif1', 'a', HEIC],
  ['\0\0\0\x14ftypqt  ', 'a', 'video/quicktime'],
  ['\0\0\0\x18ftypmp42', 'a', 'video/mp4'],
  ['\0\0\0\x18ftyp3gp4', 'a', 'video/3gpp'],
  ['\0\0\0\x18ftypM4A ', 'song.mp4', null],
  ['%PDF-1.7', 'a', 'application/pdf'],
  ['PK\x03\x04', 'Plan.DOCX', DOCX],
  ['PK\x03\x04', 'archive.pdf', null],
  ['<svg xmlns=', 'a.png', null],
  ['', 'empty.jpg', null],
])('%j named %s is %s', (start, name, mime) => {
  expect(contentTypeOf(Buffer.from(start, 'latin1'), name)).toBe(mime);
});

test.each([
  ['image/jpeg', 20],
  ['video/mp4', 200],
  [DOCX, 50],
])('%s may have %i MB and not a byte more', (mime, megabytes) => {
  const sizeBytes = megabytes * MEGABYTE;
  expect([problemOf({ mime, sizeBytes }), problemOf({ mime, sizeBytes: sizeBytes + 1 })]).toEqual([null, 'size']);
});

test('a video may be as long as the camera records when it stops at three minutes', () => {
  const problems = [180.2, 181, Infinity].map((seconds) => problemOf({ mime: 'video/mp4', seconds }));
  expect(problems).toEqual([null, 'length', null]);
});

test.each([
  ['IMG_1.HEIC', 'IMG_1.jpg'],
  ['Crème 10.25', 'Crème 10.25.jpg'],
  ['../up\n/.jpg', '..up.jpg'],
  ['', 'jpg.jpg'],
  [`a${'😀'.repeat(200)}`, `a${'😀'.repeat(99)}.jpg`],
])('the name %j becomes one that the server takes', (name, expected) => {
  expect(attachmentFields.shape.fileName.parse(nameWithExtension(name, 'jpg'))).toBe(expected);
});
