import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { FileViewer } from '@/components/attachments/FileViewer';
import { Copy, Gradually } from '@/components/ui';
import type { Attachment } from '@/domain/rows';
import { useRemotePhoto } from '@/hooks/review/use-remote-photo';
import type { NameOf } from '@/hooks/review/use-user-names';
import { oncePerTap } from '@/hooks/ui/use-tap-shield';

import { deedText } from './words';

const SIZE = 140;
/** Each is a whole download. */
const AT_ONCE = 6;

function Photo({ attachment, notes }: { attachment: Attachment; notes: string[] }): ReactElement {
  const { t } = useTranslation();
  const { uri, fetch } = useRemotePhoto(attachment);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('review.visit.openPhoto', { name: attachment.fileName })}
        onPress={oncePerTap(() => void fetch().then(() => setIsOpen(true)))}
        className="items-center justify-center overflow-hidden rounded-input bg-fill active:opacity-70"
        style={{ width: SIZE, height: SIZE }}
      >
        {uri === undefined && <ActivityIndicator aria-hidden />}
        {uri === null && (
          <Copy variant="note" ink="neutral">
            {t('review.visit.photoMissing')}
          </Copy>
        )}
        {uri ? (
          <Image
            testID="visit-photo"
            source={{ uri }}
            accessibilityLabel=""
            cachePolicy="memory"
            style={{ width: SIZE, height: SIZE }}
          />
        ) : null}
      </Pressable>
      {isOpen && <FileViewer attachment={attachment} notes={notes} onClose={() => setIsOpen(false)} />}
    </>
  );
}

interface PhotosProps {
  title: string;
  photos: Attachment[] | undefined;
  nameOf: NameOf;
}

export function Photos({ title, photos, nameOf }: PhotosProps): ReactElement | null {
  if (!photos) return null;
  const renderPhoto = (photo: Attachment): ReactElement => (
    <Photo
      key={photo.id}
      attachment={photo}
      notes={[title, deedText({ at: photo.createdAt, by: photo.createdBy }, nameOf)]}
    />
  );
  return (
    <View role="group" aria-label={title} className="gap-2">
      <Copy variant="label">{title}</Copy>
      <Gradually items={photos} atFirst={AT_ONCE}>
        {(shown) => <View className="flex-row flex-wrap gap-2">{shown.map(renderPhoto)}</View>}
      </Gradually>
    </View>
  );
}
