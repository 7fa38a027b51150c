import { t } from 'i18next';

import { mayDeleteAttachment, type Attachment } from '@/domain/rows';
import { useCurrentUser, useWorkspace } from '@/hooks/session/use-workspace';
import { ask } from '@/hooks/ui/use-question';
import { showFailure } from '@/hooks/ui/use-shown-toast';
import type { Parent } from '@/services/media/media.types';

interface FileActions {
  /** Asks first. Absent unless the user uploaded the file or is a manager. */
  remove?: () => Promise<void>;
  retry: () => Promise<void>;
  moveTo: (parent: Parent) => void;
}

/** Each action shows its own failure. */
export function useFileActions(attachment: Attachment): FileActions {
  const { media, engine } = useWorkspace();
  const user = useCurrentUser();
  const { id, fileName } = attachment;

  async function remove(): Promise<void> {
    const isUnsent = (media.outbox.get(id)?.state ?? 'uploaded') !== 'uploaded';
    const agreed = await ask({
      title: t('attachments.deleteTitle', { name: fileName }),
      message: t(isUnsent ? 'attachments.deleteUnsent' : 'attachments.deleteSent'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (agreed) await media.remove(id).catch(showFailure);
  }

  return {
    remove: mayDeleteAttachment(user, attachment) ? remove : undefined,
    retry: () => media.retry(id).then(() => engine.sync(), showFailure),
    moveTo: (parent) => void media.move(attachment, parent).catch(showFailure),
  };
}
