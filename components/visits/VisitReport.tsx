import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FileCard } from '@/components/attachments/FileCard';
import { parentText } from '@/components/attachments/words';
import { DifferenceRow } from '@/components/differences/DifferenceRow';
import { Copy, IconButton, ListCard, Tag } from '@/components/ui';
import type { Finding } from '@/domain/rows';
import { keyOf, photoIdsIn, reportedIn } from '@/domain/visits';
import { useAttachments } from '@/hooks/attachments/use-attachments';
import { useMarks } from '@/hooks/visits/use-marks';
import { useVisit } from '@/hooks/visits/use-visit';

import { FINDING_ICONS } from './icons';
import { Section } from './Section';

function FindingCard({ finding }: { finding: Finding }): ReactElement {
  const { t } = useTranslation();
  const { drop } = useMarks();
  const { id, kind, name, text, place } = finding;
  const what = t(`visits.kinds.${kind}`);
  const wasLeftOut = kind === 'missing' && keyOf(finding) === null;
  return (
    <ListCard
      leading={FINDING_ICONS[kind]}
      title={name || text}
      subtitle={wasLeftOut ? t('visits.notInCatalogue') : place}
      trailing={
        <IconButton
          icon="trash-2"
          label={t('visits.dropFinding', { what, name: name || text })}
          onPress={() => drop(id)}
        />
      }
    >
      {name && text ? (
        <Copy variant="note" className="shrink">
          {text}
        </Copy>
      ) : (
        <Tag tone={kind === 'note' ? 'neutral' : 'caution'} label={what} />
      )}
    </ListCard>
  );
}

/** What the manager will see of the open visit. */
export function VisitReport({ planogramId }: { planogramId: string }): ReactElement {
  const { t } = useTranslation();
  const findings = useVisit((state) => state.findings);
  const differences = useVisit((state) => state.differences);
  const photoIds = photoIdsIn(findings);
  const files = useAttachments({ parentType: 'planogram', parentId: planogramId }).data ?? [];
  return (
    <>
      <Section
        title={t('visits.differences')}
        items={differences ?? []}
        renderItem={(difference, at) => <DifferenceRow key={at} difference={difference} voice="finding" />}
      />
      <Section
        title={t('visits.findings')}
        items={reportedIn(findings)}
        renderItem={(finding) => <FindingCard key={finding.id} finding={finding} />}
      />
      <Section
        title={t('visits.photos')}
        items={files.filter(({ attachment }) => photoIds.includes(attachment.id))}
        renderItem={(file) => <FileCard key={file.attachment.id} file={file} where={parentText(file)} />}
      />
    </>
  );
}
