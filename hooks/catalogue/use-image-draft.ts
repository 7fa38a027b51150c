import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Product } from '@/domain/rows';
import { useWorkspace } from '@/hooks/session/use-workspace';
import type { PickedFile } from '@/services/media/media.types';
import { CameraDeniedError, pickFiles } from '@/services/media/picking/pickers.adapter';
import { setProductImage, toProductImage } from '@/services/media/product-images/product-photo.service';

import { useProductImage } from './use-product-image';

export interface ImageDraft {
  /** What the form shows. It can be null for an image that has not reached this device. */
  uri: string | null;
  hasImage: boolean;
  isChanged: boolean;
  busy: boolean;
  problem: 'cameraDenied' | 'unreadable' | null;
  pick: (source: 'photo' | 'image') => Promise<void>;
  remove: () => void;
  /** Resolves with the reason in words if the image could not be stored, and otherwise with null. */
  saveTo: (saved: Product) => Promise<string | null>;
}

/** A product form's image. Nothing is stored until the form is saved. */
export function useImageDraft(product: Product | undefined): ImageDraft {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { folder } = workspace.media;
  const storedUri = useProductImage(product);
  // Undefined while untouched, and null once removed.
  const [chosen, setChosen] = useState<PickedFile | null>();
  const [status, setStatus] = useState<ImageDraft['problem'] | 'busy'>(null);
  const hasStored = Boolean(product?.imageUrl);

  useEffect(() => (chosen ? () => folder.release(chosen) : undefined), [folder, chosen]);

  async function pick(source: 'photo' | 'image'): Promise<void> {
    try {
      const [picked] = await pickFiles(source);
      if (!picked) return;
      setStatus('busy');
      setChosen(await toProductImage(folder, picked));
      setStatus(null);
    } catch (error) {
      setStatus(error instanceof CameraDeniedError ? 'cameraDenied' : 'unreadable');
    }
  }

  async function saveTo(saved: Product): Promise<string | null> {
    if (chosen === undefined) return null;
    return setProductImage(workspace, saved, chosen).then(
      () => null,
      ({ message }: Error) => t('catalogue.image.notSaved', { name: saved.name, reason: message }),
    );
  }

  return {
    uri: chosen === undefined ? storedUri : (chosen?.uri ?? null),
    hasImage: chosen === undefined ? hasStored : chosen !== null,
    isChanged: chosen !== undefined,
    busy: status === 'busy',
    problem: status === 'busy' ? null : status,
    pick,
    remove: () => setChosen(hasStored ? null : undefined),
    saveTo,
  };
}
