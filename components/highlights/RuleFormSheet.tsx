import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormChoice, FormSheet, FormText, Labelled, Pills } from '@/components/ui';
import { ruleColours } from '@/constants/elevation';
import { highlightRuleFields, RULE_FIELDS, RULE_OPERATORS, type HighlightRule } from '@/domain/rows';
import { useRuleActions, type RuleFields } from '@/hooks/highlights/use-rules';
import { useCheckedForm } from '@/hooks/ui/use-checked-form';

import { ColourField, ProductField } from './RuleFormFields';

const BLANK: RuleFields = { name: '', field: 'brand', op: 'eq', value: '', colour: ruleColours.orange };

interface RuleFormSheetProps {
  /** Null for a new rule. */
  rule: HighlightRule | null;
  onClose: () => void;
}

export function RuleFormSheet({ rule, onClose }: RuleFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const { create, change, remove } = useRuleActions();
  const form = useCheckedForm(highlightRuleFields, rule ?? BLANK);
  const { control } = form;
  const field = useWatch({ control, name: 'field' });

  function chooseField(chosen: RuleFields['field']): void {
    if (chosen === field) return;
    form.setValue('field', chosen, { shouldDirty: true });
    // A product is picked, not typed, and has no order.
    if (chosen === 'productId' || field === 'productId') form.setValue('value', '', { shouldDirty: true });
    if (chosen === 'productId') form.setValue('op', 'eq', { shouldDirty: true });
    form.clearErrors('value');
  }

  async function save(values: RuleFields, touched: Partial<RuleFields>): Promise<void> {
    // A value means something only with its field, so the two are saved together.
    const condition = 'field' in touched || 'value' in touched ? { field: values.field, value: values.value } : {};
    await (rule ? change(rule.id, { ...touched, ...condition }) : create(values));
    onClose();
  }

  return (
    <FormSheet
      title={t(rule ? 'highlights.edit' : 'highlights.add')}
      form={form}
      onSubmit={save}
      onClose={onClose}
      footer={
        rule && (
          <Button
            kind="dangerTinted"
            icon="trash-2"
            label={t('highlights.delete')}
            onPress={() => void remove(rule).then((isGone) => isGone && onClose())}
          />
        )
      }
    >
      <FormText control={control} name="name" label={t('highlights.name')} />
      <Labelled label={t('highlights.field')}>
        <Pills
          label={t('highlights.field')}
          choices={RULE_FIELDS.map((value) => ({ value, label: t(`highlights.fields.${value}`) }))}
          value={field}
          onChange={chooseField}
        />
      </Labelled>
      {field === 'productId' ? (
        <ProductField control={control} />
      ) : (
        <>
          <FormChoice
            control={control}
            name="op"
            label={t('highlights.operator')}
            choices={RULE_OPERATORS.map((value) => ({ value, label: t(`highlights.operators.${value}`) }))}
          />
          <FormText
            control={control}
            name="value"
            label={t('highlights.value')}
            hint={field === 'facingsWide' ? undefined : t('highlights.textHint')}
            inputMode={field === 'facingsWide' ? 'numeric' : 'text'}
            autoCorrect={false}
          />
        </>
      )}
      <ColourField control={control} />
    </FormSheet>
  );
}
