import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { withAttachmentsTab } from '@/components/attachments/DetailsTabs';
import { FormSheet } from '@/components/ui';
import type { EditResult } from '@/domain/editing';
import type { Plan } from '@/domain/layout';
import type { Parent } from '@/hooks/attachments/use-attachments';
import { closeSheet } from '@/hooks/editor/use-editor';
import { useEdits } from '@/hooks/editor/use-edits';

interface DetailsFormProps<Values extends FieldValues> {
  title: string;
  subtitle?: string;
  form: UseFormReturn<Values>;
  edit: (plan: Plan, touched: Partial<Values>) => EditResult;
  /** The item's Attachments tab. A segment has none. */
  parent?: Parent;
  footer?: ReactNode;
  children: ReactNode;
}

/** Saves only the touched fields, so a colleague's change to another field stands. */
export function DetailsForm<Values extends FieldValues>({
  edit,
  parent,
  ...sheet
}: DetailsFormProps<Values>): ReactElement {
  const edits = useEdits();

  function save(_all: Values, touched: Partial<Values>): void {
    if (Object.keys(touched).length > 0) edits.submit((plan) => edit(plan, touched));
    closeSheet();
  }

  return <FormSheet {...sheet} frame={parent && withAttachmentsTab(parent)} onSubmit={save} onClose={closeSheet} />;
}
