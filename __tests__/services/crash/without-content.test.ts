import { withoutContent } from '@/services/crash/without-content';

const FRAME = '    at draw (address at index.android.bundle:1:2345)';

test('keeps the kind and the frames, and nothing of the message, cause or fields', () => {
  const message = 'Oat flakes\n    at North 12:10:30';
  const error = Object.assign(new TypeError(message, { cause: 'Oat flakes' }), { row: 'Oat flakes' });
  error.stack = `TypeError: ${message}\n${FRAME}`;
  const report = withoutContent(error);
  expect([report.name, report.message, report.stack]).toEqual(['TypeError', 'TypeError', `TypeError\n${FRAME}`]);
  expect(report).not.toHaveProperty('cause');
  expect(report).not.toHaveProperty('row');
});

test.each(['Oat flakes', { name: 'Oat flakes' }, null])('reports a thrown %j as a bare error', (thrown) => {
  expect(withoutContent(thrown)).toMatchObject({ name: 'Error', message: 'Error', stack: 'Error' });
});
