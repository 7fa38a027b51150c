import { descriptorOf } from '@/domain/rows/tables';

import type { Role, TableName } from './descriptor';

export interface Actor {
  id: string;
  role: Role;
}

export function mayEdit(actor: Actor, table: TableName): boolean {
  return descriptorOf(table).writers?.includes(actor.role) ?? false;
}

export function mayDeleteAttachment(actor: Actor, attachment: { createdBy: string }): boolean {
  return actor.role === 'manager' || attachment.createdBy === actor.id;
}
