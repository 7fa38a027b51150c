import { Portal } from '@gorhom/portal';
import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Copy, IconButton, LoadFailure, Loading, Placeholder } from '@/components/ui';
import { Dialog } from '@/components/ui/Dialog';
import type { Attachment } from '@/domain/rows';
import { useFileSharing, useFileUri, useSystemViewer } from '@/hooks/attachments/use-preview';
import { useClearOfToast } from '@/hooks/ui/use-toast-place';

import { ZoomablePhoto, type PlayerProps } from './ZoomablePhoto';

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

function Video({ uri, label, onError }: PlayerProps): ReactElement {
  const player = useVideoPlayer(uri);
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError());
  // The player starts to load as it is made, so it can fail before the listener is there.
  useEffect(() => {
    if (player.status === 'error') onError();
  }, [player, onError]);
  return <VideoView player={player} aria-label={label} nativeControls playsInline contentFit="contain" style={FILL} />;
}

interface ContentProps {
  attachment: Attachment;
  file: ReturnType<typeof useFileUri>;
}

function Content({ attachment, file: { uri, error, reload } }: ContentProps): ReactElement {
  const { t } = useTranslation();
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
  const Player = attachment.kind === 'video' ? Video : ZoomablePhoto;
  return (
    <View testID="attachment-preview" className="flex-1 bg-ink">
      <Player uri={uri} label={attachment.fileName} onError={() => setIsUnreadable(true)} />
    </View>
  );
}

interface FileViewerProps {
  attachment: Attachment;
  /** Lines under the name: where the file belongs, and who added it when. */
  notes: string[];
  onClose: () => void;
}

function ViewerPanel({ attachment, notes, onClose }: FileViewerProps): ReactElement {
  const { t } = useTranslation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const file = useFileUri(attachment.id);
  const share = useFileSharing(attachment);
  const bar = useClearOfToast();
  const isWeb = Platform.OS === 'web';
  return (
    <Dialog label={attachment.fileName} onDismiss={onClose}>
      <View
        className="absolute inset-0 bg-card"
        style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
      >
        <View ref={bar} className="flex-row items-center pl-4 pr-2 pt-2">
          <Copy role="heading" aria-level={2} variant="title" numberOfLines={1} className="flex-1">
            {attachment.fileName}
          </Copy>
          <IconButton
            icon={isWeb ? 'download' : 'share'}
            label={t(isWeb ? 'attachments.save' : 'attachments.share')}
            disabled={!file.uri}
            onPress={() => file.uri && share(file.uri)}
          />
          <IconButton icon="x" label={t('common.close')} onPress={onClose} />
        </View>
        <View className="px-4 pb-3">
          {notes.map((note) => (
            <Copy key={note} variant="note" ink="neutral" numberOfLines={2}>
              {note}
            </Copy>
          ))}
        </View>
        <Content attachment={attachment} file={file} />
      </View>
    </Dialog>
  );
}

/** Shows an image or plays a video on the whole screen. */
export function FileViewer(props: FileViewerProps): ReactElement {
  return (
    <Portal>
      <ViewerPanel {...props} />
    </Portal>
  );
}
