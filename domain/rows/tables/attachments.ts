import { z } from 'zod';

import { describeTable, type TableName } from '@/domain/rows/descriptor';
import { problem } from '@/domain/rows/problems';
import { id, requiredText } from '@/domain/rows/values';

export const ATTACHMENT_PARENT_TYPES = ['product', 'position', 'fixture', 'planogram'] as const;
export const ATTACHMENT_KINDS = ['image', 'video', 'document'] as const;

export type AttachmentParentType = (typeof ATTACHMENT_PARENT_TYPES)[number];
export type AttachmentKind = (typeof ATTACHMENT_KINDS)[number];

export const ATTACHMENT_PARENT_TABLES = {
  product: 'products',
  position: 'positions',
  fixture: 'fixtures',
  planogram: 'planograms',
} as const satisfies Record<AttachmentParentType, TableName>;

export const attachmentFields = z.object({
  parentType: z.enum(ATTACHMENT_PARENT_TYPES, problem('choice')),
  parentId: id,
  kind: z.enum(ATTACHMENT_KINDS, problem('choice')),
  fileName: requiredText(255),
  mime: requiredText(255),
  sizeBytes: z.int().min(0),
  remoteId: id.nullable(),
});

export const attachments = describeTable({
  noun: 'attachment',
  fields: attachmentFields,
  since: 1,
  laterFields: {},
  parent: null,
  uses: [],
  subject: {
    field: 'parentId',
    tables: Object.values(ATTACHMENT_PARENT_TABLES),
    tableOf: ({ parentType }) => ATTACHMENT_PARENT_TABLES[parentType],
  },
  reach: 'store',
  givesWay: [],
  code: null,
  search: null,
});
