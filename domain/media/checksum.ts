import { z } from 'zod';

/** What a sender may say of a file, in hex. A browser can work out only the first, and a phone only the second. */
export const checksumFields = z.object({
  sha256: z.hash('sha256').toLowerCase().optional(),
  md5: z.hash('md5').toLowerCase().optional(),
});

export type Checksum = z.output<typeof checksumFields>;
