import { z } from 'zod';

import { describeTable } from '@/domain/rows/descriptor';
import { searchText } from '@/domain/rows/fold';
import { gtinKey } from '@/domain/rows/gtin';
import { problem } from '@/domain/rows/problems';
import { dimension, requiredText, text, upc } from '@/domain/rows/values';

export const productFields = z.object({
  upc,
  sku: text(80).default(''),
  name: requiredText(200),
  brand: text(80).default(''),
  category: text(80).default(''),
  widthCm: dimension,
  heightCm: dimension,
  depthCm: dimension,
  // Never an outside address: the app sends its token with the request for the image.
  imageUrl: z
    .string(problem('imageUrl'))
    .regex(/^\/attachments\/[0-9a-f-]{36}$/i, problem('imageUrl'))
    .nullable()
    .default(null),
});

export const products = describeTable({
  noun: 'product',
  fields: productFields,
  since: 1,
  laterFields: { sku: 2 },
  parent: null,
  uses: [],
  subject: null,
  writers: ['manager'],
  reach: 'everyone',
  givesWay: [],
  code: { of: ({ upc }) => gtinKey(upc) },
  search: {
    // An imported product whose UPC stands in for its name has only its category to be found by. The key comes last.
    of: ({ name, brand, category, sku, upc: code }) => {
      const key = gtinKey(code);
      return searchText(name, brand, name === code ? category : '', sku, key.endsWith(code) ? '' : code, key);
    },
  },
});
