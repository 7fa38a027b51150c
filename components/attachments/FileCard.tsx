import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { timeText } from '@/components/sync-status/words';
import { Copy, IconButton, IconSquare, ListCard, Tag } from '@/components/ui';
import { sizeText } from '@/hooks/attachments/file-texts';
import type { ListedFile } from '@/hooks/attachments/use-attachments';
import { useFileActions } from '@/hooks/attachments/use-file-actions';
import { useSystemViewer } from '@/hooks/attachments/use-preview';

import { FileViewer } from './FileViewer';
import { UploadTag } from './UploadTag';
import { UploadTrouble } from './UploadTrouble';
import { pathText } from './words';

const ICONS = { image: 'image', video: 'film', document: 'file-text' } as const;

interface FileCardProps {
  file: ListedFile;
  /** What the file is attached to, where the list does not say. */
  where?: string;
  /** In place of the icon, such as a thumbnail. */
  leading?: ReactElement;
}

export function FileCard({ file, where, leading }: FileCardProps): ReactElement {
  const { attachment, author } = file;
  const { t } = useTranslation();
  const { id, kind, fileName, sizeBytes, createdAt } = attachment;
  const { remove } = useFileActions(attachment);
  const viewer = useSystemViewer(attachment);
  const [isPreviewed, setIsPreviewed] = useState(false);
  const facts = `${sizeText(sizeBytes)} · ${timeText(createdAt)}`;
  return (
    <>
      <ListCard
        testID={`attachment-${id}`}
        leading={leading ?? <IconSquare name={ICONS[kind]} />}
        title={fileName}
        subtitle={facts}
        caption={author}
        onPress={kind === 'document' ? viewer.view : () => setIsPreviewed(true)}
        trailing={
          remove && <IconButton icon="trash-2" label={t('attachments.delete', { name: fileName })} onPress={remove} />
        }
        below={<UploadTrouble attachment={attachment} />}
      >
        <UploadTag id={id} />
        {viewer.isLoading && <Tag label={t('attachments.opening')} tone="brand" />}
        {where ? (
          <Copy variant="caption" ink="neutral" className="shrink">
            {where}
          </Copy>
        ) : null}
      </ListCard>
      {isPreviewed && (
        <FileViewer
          attachment={attachment}
          notes={[pathText(file), author ? `${facts} · ${author}` : facts]}
          onClose={() => setIsPreviewed(false)}
        />
      )}
    </>
  );
}
