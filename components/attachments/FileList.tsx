import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, LoadFailure, Loading, Placeholder } from '@/components/ui';
import type { ListedFile, Parent } from '@/hooks/attachments/use-attachments';
import type { LocalQuery } from '@/hooks/data/use-local-query';

import { FileCard } from './FileCard';
import { parentText } from './words';

/** The list lies in a sheet's own scroll view, so it grows by pages instead of recycling its cards. */
const PAGE = 12;

export function FileList({ files, parent }: { files: LocalQuery<ListedFile[]>; parent: Parent }): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(PAGE);
  const { data, error, reload } = files;
  if (error) return <LoadFailure error={error} onRetry={reload} />;
  if (!data) return <Loading />;
  if (data.length === 0) {
    return <Placeholder icon="paperclip" title={t('attachments.empty')} message={t('attachments.emptyHint')} />;
  }
  return (
    <View className="gap-3">
      {data.slice(0, shown).map((file) => (
        <FileCard
          key={file.attachment.id}
          file={file}
          where={file.attachment.parentId === parent.parentId ? undefined : parentText(file)}
        />
      ))}
      {data.length > shown && (
        <Button
          kind="outline"
          label={t('attachments.showMore', { n: data.length - shown })}
          onPress={() => setShown(shown + 2 * PAGE)}
        />
      )}
    </View>
  );
}
