import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, ScreenBody } from '@/components/ui';
import type { ImportKind, ImportReport } from '@/domain/importing';
import { useFaultText } from '@/hooks/importing/use-fault-text';

import { ImportCounts } from './ImportCounts';
import { Progress } from './Progress';
import { Remarks } from './Remarks';

interface PreviewFrameProps {
  kind: ImportKind;
  /** With neither of these two, the file is still being read. */
  report?: ImportReport;
  error?: Error;
  percent?: number;
  onStart?: () => void;
  children: ReactNode;
}

/** What an import would do, or why it cannot, stays in view under the choices that change it. */
export function PreviewFrame({ kind, report, error, percent, onStart, children }: PreviewFrameProps): ReactElement {
  const { t } = useTranslation();
  const faultText = useFaultText();
  const count = report ? report.added + report.updated : 0;
  const footer = error ? (
    <Notice text={faultText(error)} />
  ) : report ? (
    <>
      <ImportCounts report={report} />
      <Button
        label={count > 0 ? t(`importing.kinds.${kind}.start`, { count }) : t('importing.nothingToImport')}
        disabled={count === 0}
        onPress={onStart}
      />
    </>
  ) : (
    <Progress label={t('importing.reading')} percent={percent} />
  );
  return (
    <ScreenBody footer={footer}>
      {children}
      {report && <Remarks report={report} />}
    </ScreenBody>
  );
}
