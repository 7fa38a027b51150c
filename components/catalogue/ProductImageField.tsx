import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CameraAccessNotice } from '@/components/attachments/CameraAccessNotice';
import { Button, Copy, IconButton, Notice } from '@/components/ui';
import type { ImageDraft } from '@/hooks/catalogue/use-image-draft';
import { useIsNarrow } from '@/hooks/ui/use-is-narrow';

import { ImageSquare } from './ProductImage';

export function ProductImageField({ draft }: { draft: ImageDraft }): ReactElement {
  const { t } = useTranslation();
  const { uri, hasImage, busy, problem, pick, remove } = draft;
  const isNarrow = useIsNarrow();
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <ImageSquare uri={uri} size={isNarrow ? 72 : 104} label={t('catalogue.image.label')} />
        <View className="flex-1 gap-2">
          <Button
            kind="tinted"
            icon="camera"
            label={t('catalogue.image.take')}
            disabled={busy}
            onPress={() => pick('photo')}
          />
          <View className="flex-row gap-2">
            <Button
              kind="tinted"
              icon="image"
              className="flex-1"
              label={t('catalogue.image.pick')}
              busy={busy}
              onPress={() => pick('image')}
            />
            {hasImage && (
              <IconButton kind="dangerTinted" icon="trash-2" label={t('catalogue.image.remove')} onPress={remove} />
            )}
          </View>
        </View>
      </View>
      {hasImage && !uri && (
        <Copy variant="note" ink="neutral">
          {t('catalogue.image.notHere')}
        </Copy>
      )}
      {problem === 'unreadable' && <Notice text={t('catalogue.image.unreadable')} />}
      {problem === 'cameraDenied' && <CameraAccessNotice />}
    </View>
  );
}
