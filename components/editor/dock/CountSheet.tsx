import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormNumber, FormSheet } from '@/components/ui';
import { setFacings } from '@/domain/editing';
import { positionFields } from '@/domain/rows';
import { closeSheet, editorState, selectedPlace } from '@/hooks/editor/use-editor';
import { useEdits } from '@/hooks/editor/use-edits';
import { useCheckedForm } from '@/hooks/ui/use-checked-form';

const countForm = positionFields.pick({ facingsWide: true });

/** Types the selected position's facings. */
export function CountSheet(): ReactElement | null {
  const { t } = useTranslation();
  const edits = useEdits();
  const [item] = useState(() => selectedPlace(editorState())?.position);
  const form = useCheckedForm(countForm, { facingsWide: item?.position.facingsWide });
  if (!item) return null;
  const { id } = item.position;

  function save(facings: { facingsWide: number }): void {
    edits.submit((plan) => setFacings(plan, id, facings));
    closeSheet();
  }

  return (
    <FormSheet title={item.product.name} form={form} onSubmit={save} onClose={closeSheet}>
      <FormNumber
        control={form.control}
        name="facingsWide"
        label={t('editor.facings.facingsWide.name')}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
      />
    </FormSheet>
  );
}
