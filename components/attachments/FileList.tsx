import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Gradually, LoadFailure, Loading, Placeholder } from '@/components/ui';
import type { ListedFile, Parent } from '@/hooks/attachments/use-attachments';
import type { LocalQuery } from '@/hooks/data/use-local-query';

import { FileCard } from './FileCard';
import { parentText } from './words';

const PAGE = 12;

export function FileList({ files, parent }: { files: LocalQuery<ListedFile[]>; parent: Parent }): ReactElement {
  const { t } = useTranslation();
  const { data, error, reload } = files;
  if (error) return <LoadFailure error={error} onRetry={reload} />;
  if (!data) return <Loading />;
  if (data.length === 0) {
    return <Placeholder icon="paperclip" title={t('attachments.empty')} message={t('attachments.emptyHint')} />;
  }
  return (
    <View className="gap-3">
      <Gradually items={data} atFirst={PAGE} perTap={2 * PAGE}>
        {(shown) =>
          shown.map((file) => (
            <FileCard
              key={file.attachment.id}
              file={file}
              where={file.attachment.parentId === parent.parentId ? undefined : parentText(file)}
            />
          ))
        }
      </Gradually>
    </View>
  );
}
