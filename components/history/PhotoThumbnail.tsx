import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import { IconSquare } from '@/components/ui';
import { useFileUri } from '@/hooks/attachments/use-preview';

export const THUMBNAIL_SIZE = 44;

const STYLE = { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: THUMBNAIL_SIZE / 3 };

export function PhotoThumbnail({ id }: { id: string }): ReactElement {
  const { uri } = useFileUri(id);
  if (!uri) return <IconSquare name="image" size={THUMBNAIL_SIZE} />;
  return (
    <Image
      testID="photo-thumbnail"
      source={{ uri }}
      accessibilityLabel=""
      contentFit="cover"
      cachePolicy="memory"
      style={STYLE}
    />
  );
}
