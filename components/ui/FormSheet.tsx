import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { SubmitContext } from './enter-key';
import { Notice } from './Notice';
import { Sheet, type SheetProps } from './Sheet';

interface FormSheetProps<Values extends FieldValues> extends Omit<SheetProps, 'tall' | 'isUnsavedNow'> {
  form: UseFormReturn<Values>;
  submitLabel?: string;
  /**
   * Gets every value, and the ones that the user changed. It closes the sheet itself when it has saved.
   * What it throws is shown above the button, and the typed text stays.
   */
  onSubmit: (values: Values, touched: Partial<Values>) => Promise<unknown> | void;
  /** Further actions under the button, such as Delete. */
  footer?: ReactNode;
  /** Puts the form and its buttons inside something, such as a tab. */
  frame?: (form: ReactElement) => ReactElement;
}

type FormBodyProps<Values extends FieldValues> = Pick<
  FormSheetProps<Values>,
  'form' | 'submitLabel' | 'onSubmit' | 'children'
>;

/** A form's fields and button, with the reason why the last save failed. */
function FormBody<Values extends FieldValues>({
  form,
  submitLabel,
  onSubmit,
  children,
}: FormBodyProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { dirtyFields, errors, isSubmitting } = useFormState({ control: form.control });

  async function save(values: Values): Promise<void> {
    const touched = Object.fromEntries(Object.entries(values).filter(([name]) => name in dirtyFields));
    try {
      await onSubmit(values, touched as Partial<Values>);
    } catch (error) {
      form.setError('root', { message: (error as Error).message });
    }
  }

  function submit(): void {
    if (!isSubmitting) void form.handleSubmit(save)();
  }

  return (
    <SubmitContext value={submit}>
      {children}
      {errors.root?.message ? <Notice text={errors.root.message} /> : null}
      <Button label={submitLabel ?? t('common.save')} busy={isSubmitting} onPress={submit} />
    </SubmitContext>
  );
}

export function FormSheet<Values extends FieldValues>({
  form,
  submitLabel,
  onSubmit,
  footer,
  frame = (content) => content,
  unsaved,
  children,
  ...sheet
}: FormSheetProps<Values>): ReactElement {
  const { isDirty } = useFormState({ control: form.control });
  const isDirtyNow = useRef(false);
  useEffect(
    () =>
      form.subscribe({
        formState: { isDirty: true },
        callback: (state) => (isDirtyNow.current = state.isDirty === true),
      }),
    [form],
  );
  return (
    <Sheet {...sheet} unsaved={isDirty || unsaved} isUnsavedNow={() => isDirtyNow.current}>
      {frame(
        <>
          <FormBody form={form} submitLabel={submitLabel} onSubmit={onSubmit}>
            {children}
          </FormBody>
          {footer}
        </>,
      )}
    </Sheet>
  );
}
