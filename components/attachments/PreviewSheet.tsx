import { useEventListener } from 'expo';
import { Image } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, LoadFailure, Loading, Placeholder, Sheet } from '@/components/ui';
import type { Attachment } from '@/domain/rows';
import { useSystemViewer, useFileUri } from '@/hooks/attachments/use-preview';

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

interface PlayerProps {
  uri: string;
  label: string;
  onError: () => void;
}

function Video({ uri, label, onError }: PlayerProps): ReactElement {
  const player = useVideoPlayer(uri);
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError());
  // The player starts to load as it is made, so it can fail before the listener is there.
  useEffect(() => {
    if (player.status === 'error') onError();
  }, [player, onError]);
  return <VideoView player={player} aria-label={label} nativeControls playsInline contentFit="contain" style={FILL} />;
}

function Picture({ uri, label, onError }: PlayerProps): ReactElement {
  return (
    <Image
      source={uri}
      accessible
      accessibilityLabel={label}
      contentFit="contain"
      cachePolicy="none"
      onError={onError}
      style={FILL}
    />
  );
}

function Content({ attachment }: { attachment: Attachment }): ReactElement {
  const { t } = useTranslation();
  const { uri, error, reload } = useFileUri(attachment.id);
  const { view } = useSystemViewer(attachment);
  const [isUnreadable, setIsUnreadable] = useState(false);
  if (error) return <LoadFailure error={error} onRetry={reload} />;
  if (!uri) return <Loading />;
  if (isUnreadable) {
    return (
      <Placeholder icon="eye-off" title={t('attachments.unreadable')} message={t('attachments.unreadableHint')}>
        <Button kind="tinted" label={t('attachments.openElsewhere')} onPress={view} />
      </Placeholder>
    );
  }
  const Player = attachment.kind === 'video' ? Video : Picture;
  return (
    <View testID="attachment-preview" className="mx-4 flex-1 overflow-hidden rounded-input bg-ink">
      <Player uri={uri} label={attachment.fileName} onError={() => setIsUnreadable(true)} />
    </View>
  );
}

interface PreviewSheetProps {
  attachment: Attachment;
  subtitle: string;
  onClose: () => void;
}

/** Shows an image or plays a video. */
export function PreviewSheet({ attachment, subtitle, onClose }: PreviewSheetProps): ReactElement {
  return (
    <Sheet tall title={attachment.fileName} subtitle={subtitle} onClose={onClose}>
      <Content attachment={attachment} />
    </Sheet>
  );
}
