import type { ReactElement, ReactNode } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { withAttachmentsTab } from '@/components/attachments/DetailsTabs';
import { FormSheet } from '@/components/ui';
import type { EditResult, Refusal } from '@/domain/editing';
import type { Plan } from '@/domain/layout';
import type { Parent } from '@/hooks/attachments/use-attachments';
import { closeSheet } from '@/hooks/editor/use-editor';
import { RefusedEdit, useEdits } from '@/hooks/editor/use-edits';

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

/** The one touched field that a refusal can be about. With several, it is shown for the whole form. */
function fieldAtFault<Name extends string>({ code }: Refusal, touched: Name[]): Name | undefined {
  if (code === 'gone') return undefined;
  const [name, another] = code === 'outsideFixture' ? touched.filter((one) => one === 'xCm' || one === 'yCm') : touched;
  return another ? undefined : name;
}

/** Saves only the touched fields, so a colleague's change to another field stands. */
export function DetailsForm<Values extends FieldValues>({
  edit,
  parent,
  ...sheet
}: DetailsFormProps<Values>): ReactElement {
  const edits = useEdits();

  function save(_all: Values, touched: Partial<Values>): void {
    const names = Object.keys(touched) as FieldPath<Values>[];
    try {
      if (names.length > 0) edits.submit((plan) => edit(plan, touched));
      closeSheet();
    } catch (error) {
      const name = error instanceof RefusedEdit && fieldAtFault(error.refusal, names);
      if (!name) throw error;
      sheet.form.setError(name, { message: error.message });
    }
  }

  return <FormSheet {...sheet} frame={parent && withAttachmentsTab(parent)} onSubmit={save} onClose={closeSheet} />;
}
