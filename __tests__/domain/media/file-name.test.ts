import { plainFileName } from '@/domain/file-name';

test('a file name is readable and safe', () => {
  expect(plainFileName('../Crème: 50% / "A" - N12')).toBe('Crème 50 A - N12');
  expect(Buffer.byteLength(plainFileName('🥛'.repeat(80)))).toBeLessThan(245);
});
