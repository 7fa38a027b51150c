import { readFileSync } from 'node:fs';

import { attachmentPath } from '@/server/media/files';

import { aPhoto, choose, fileIs, openAttachmentsTab } from '../support/attachments';
import { badgeSays, button, goOffline, goOnline, setUpBrowser } from '../support/browser';
import { seedAndOpen } from '../support/editor';
import { stocked } from '../support/plans';

const app = setUpBrowser();

test('9. Attachment offline', async () => {
  const { rows, fixture } = stocked('');
  const { page, user, ...editor } = await seedAndOpen(app, rows, { role: 'field' });
  const photo = await aPhoto(page);
  await goOffline(page);

  await editor.fixture(fixture.id).tap();
  await button(page, 'Details').tap();
  await openAttachmentsTab(page);
  await choose(page, 'Take photo', photo);

  await fileIs(page, 'shelf.jpg', 'Local');
  await badgeSays(page, '1 pending');
  expect(await app.server.liveRows('attachments')).toEqual([]);

  await goOnline(page);

  await fileIs(page, 'shelf.jpg', 'Uploaded');
  await badgeSays(page, 'Synced');
  const stored = await app.server.liveRows('attachments');
  expect(stored).toMatchObject([{ parentType: 'fixture', parentId: fixture.id, kind: 'image', createdBy: user.id }]);
  expect(readFileSync(attachmentPath(await app.server.storageOf(), stored[0].id))).toEqual(photo.buffer);
});
