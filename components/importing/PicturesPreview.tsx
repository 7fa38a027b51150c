import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, SectionTitle } from '@/components/ui';
import type { PicturePlan, PictureSource, SourceFile } from '@/domain/importing';
import { usePicturePlan } from '@/hooks/importing/use-picture-plan';

import { PreviewFrame } from './PreviewFrame';

const SAMPLE_COUNT = 3;

interface PicturesPreviewProps {
  files: SourceFile[];
  onStart: (source: PictureSource, plan: PicturePlan) => void;
  /** Stands at the top. */
  children: ReactNode;
}

export function PicturesPreview({ files, onStart, children }: PicturesPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { result, error, percent } = usePicturePlan(files);
  const samples = [...(result?.plan.pictures ?? [])].slice(0, SAMPLE_COUNT);
  return (
    <PreviewFrame
      kind="pictures"
      report={result?.plan.report}
      error={error}
      percent={percent}
      onStart={result && (() => onStart(result.source, result.plan))}
    >
      {children}
      {samples.length > 0 && <SectionTitle>{t('importing.samples')}</SectionTitle>}
      {samples.map(([path, { product }]) => (
        <ListCard key={path} title={product.name} subtitle={path} leading="image" />
      ))}
    </PreviewFrame>
  );
}
