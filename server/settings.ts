import { resolve } from 'node:path';

import { z } from 'zod';

import { parseInput } from './request-refusal';

export interface Settings {
  host: string;
  port: number;
  dataDir: string;
  databaseUrl?: string;
  tls?: { certFile: string; keyFile: string };
  /** The addresses whose X-Forwarded-For is believed, separated by commas. */
  trustProxy?: string;
}

const PORT_PROBLEM = 'This must be a number from 0 to 65535';

const environment = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number(PORT_PROBLEM).int(PORT_PROBLEM).min(0, PORT_PROBLEM).max(65535, PORT_PROBLEM).default(8080),
    DATA_DIR: z.string().default('planogram-data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'This must start with postgres://')
      .optional(),
    TLS_CERT: z.string().optional(),
    TLS_KEY: z.string().optional(),
    TRUST_PROXY: z.string().optional(),
  })
  .refine((given) => !given.TLS_CERT === !given.TLS_KEY, 'Set both TLS_CERT and TLS_KEY, or neither');

function readTrustProxy(value = 'false'): string | undefined {
  // Trusting every address would let a caller choose its own, and so escape the sign-in limit.
  if (/^(true|yes|on|1)$/i.test(value)) return 'loopback,linklocal,uniquelocal';
  return /^(false|no|off|0)$/i.test(value) ? undefined : value;
}

export function readSettings(variables: Record<string, string | undefined> = process.env): Settings {
  const given = parseInput(environment, Object.fromEntries(Object.entries(variables).filter(([, value]) => value)));
  return {
    host: given.HOST,
    port: given.PORT,
    dataDir: resolve(given.DATA_DIR),
    databaseUrl: given.DATABASE_URL,
    tls: given.TLS_CERT && given.TLS_KEY ? { certFile: given.TLS_CERT, keyFile: given.TLS_KEY } : undefined,
    trustProxy: readTrustProxy(given.TRUST_PROXY),
  };
}
