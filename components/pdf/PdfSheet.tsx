import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, CheckRow, Copy, Notice, Pills, Sheet } from '@/components/ui';
import { PAPER_NAMES, PDF_KINDS, type PdfOptions } from '@/domain/pdf';
import { usePdfExport, type PdfSubject } from '@/hooks/pdf/use-pdf-export';
import { useHeldAgainst } from '@/hooks/publishing/use-assignments';
import { usePublishedLayout } from '@/hooks/publishing/use-published-layout';

const OPTIONS = ['images', 'labels', 'list'] as const;
const PAPER_CHOICES = PAPER_NAMES.map((value) => ({ value, label: value }));
const SUBJECTS = ['published', 'shelf'] as const;
const USUAL = { images: true, labels: true, list: true, paper: 'A4' } as const;

/** A planogram's reset pack may also be of the published plan that it is held against. */
export function PdfSheet({ onClose, ...given }: PdfSubject & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [options, setOptions] = useState<PdfOptions>({ ...USUAL, kind: given.published ? 'pack' : 'planogram' });
  const [choice, setChoice] = useState<(typeof SUBJECTS)[number]>('published');
  const isPack = options.kind === 'pack';

  const held = useHeldAgainst(given.plan.planogram.id);
  const offered = isPack && !given.published ? held : null;
  const chosen = choice === 'published' ? offered : null;
  const { layout, problem, retry } = usePublishedLayout(chosen?.plan.id);
  const subject = chosen ? layout && { plan: layout.plan, published: chosen.plan, assignment: chosen } : given;
  const listsChanges = Boolean((chosen ?? given.assignment)?.planogramId);

  const { busy, failure, missingImages, start } = usePdfExport(subject, options, onClose);
  return (
    <Sheet title={t('pdf.title')} subtitle={t('pdf.hint')} onClose={onClose}>
      <Pills
        label={t('pdf.kind')}
        choices={PDF_KINDS.map((value) => ({ value, label: t(`pdf.kinds.${value}`) }))}
        value={options.kind}
        onChange={(kind) => setOptions({ ...options, kind })}
      />
      {offered && (
        <Pills
          label={t('pdf.subject')}
          choices={SUBJECTS.map((value) => ({
            value,
            label: t(`pdf.subjects.${value}`, { number: offered.plan.number }),
          }))}
          value={choice}
          onChange={setChoice}
        />
      )}
      {isPack && (
        <Copy variant="note" ink="neutral">
          {t(listsChanges ? 'pdf.packHints.changes' : 'pdf.packHints.whole')}
        </Copy>
      )}
      <View>
        {OPTIONS.filter((name) => name !== 'list' || !isPack || listsChanges).map((name) => (
          <CheckRow
            key={name}
            label={t(`pdf.options.${name}`)}
            checked={options[name]}
            onChange={(checked) => setOptions({ ...options, [name]: checked })}
          />
        ))}
      </View>
      <Pills
        label={t('pdf.paper')}
        choices={PAPER_CHOICES}
        value={options.paper}
        onChange={(paper) => setOptions({ ...options, paper })}
      />
      {options.images && missingImages > 0 && (
        <Notice tone="caution" icon="image" text={t('pdf.missing', { count: missingImages })} />
      )}
      {failure !== null && <Notice text={failure} />}
      {problem && <Notice text={t(`pdf.problems.${problem}`)} />}
      {problem ? (
        <Button label={t('pdf.retry')} kind="outline" icon="refresh-cw" onPress={retry} />
      ) : (
        <Button label={t('pdf.export')} icon="share" busy={busy || !subject} onPress={start} />
      )}
    </Sheet>
  );
}
