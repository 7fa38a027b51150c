import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, CheckRow, Notice, Pills, Sheet } from '@/components/ui';
import type { Plan } from '@/domain/layout';
import { PAPER_NAMES, printedImages, type PdfOptions } from '@/domain/pdf';
import { useMissingImages } from '@/hooks/catalogue/use-missing-images';
import { usePdfExport } from '@/hooks/pdf/use-pdf-export';

const OPTIONS = ['images', 'labels', 'list'] as const;
const PAPER_CHOICES = PAPER_NAMES.map((value) => ({ value, label: value }));

export function PdfSheet({ plan, onClose }: { plan: Plan; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [options, setOptions] = useState<PdfOptions>({ images: true, labels: true, list: true, paper: 'A4' });
  const { busy, failure, start } = usePdfExport(plan, onClose);
  const imageIds = useMemo(() => printedImages(plan).map(({ imageId }) => imageId), [plan]);
  const missing = useMissingImages(imageIds);
  return (
    <Sheet title={t('pdf.title')} subtitle={t('pdf.hint')} onClose={onClose}>
      <View>
        {OPTIONS.map((name) => (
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
      {options.images && missing > 0 && (
        <Notice tone="caution" icon="image" text={t('pdf.missing', { count: missing })} />
      )}
      {failure !== null && <Notice text={failure} />}
      <Button label={t('pdf.export')} icon="share" busy={busy} onPress={() => start(options)} />
    </Sheet>
  );
}
