import type { Role } from './fields';
import type { TableName } from './tables';

export interface Actor {
  id: string;
  role: Role;
}

/** Users change through the team calls, and attachments arrive as uploads. */
export function mayEdit(actor: Actor, table: TableName): boolean {
  if (table === 'users' || table === 'attachments') return false;
  return actor.role === 'manager' || (table !== 'stores' && table !== 'products');
}

export function mayDeleteAttachment(actor: Actor, attachment: { createdBy: string }): boolean {
  return actor.role === 'manager' || attachment.createdBy === actor.id;
}
