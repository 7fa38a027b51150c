import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet, FormText } from '@/components/ui';
import { noteForm } from '@/domain/visits';
import { closeSheet } from '@/hooks/editor/use-editor';
import { useCheckedForm } from '@/hooks/ui/use-checked-form';
import { shownSubject, useMarks } from '@/hooks/visits/use-marks';

export function NoteSheet(): ReactElement {
  const { t } = useTranslation();
  const { note } = useMarks();
  const [subject] = useState(shownSubject);
  const form = useCheckedForm(noteForm, { text: '' });
  return (
    <FormSheet
      title={subject.name ?? t('visits.kinds.note')}
      subtitle={subject.place}
      form={form}
      onSubmit={({ text }) => note(subject, text).then(closeSheet)}
      onClose={closeSheet}
    >
      <FormText control={form.control} name="text" label={t('visits.kinds.note')} multiline autoFocus />
    </FormSheet>
  );
}
