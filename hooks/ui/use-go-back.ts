import { router, type Href } from 'expo-router';

/** Goes back, or up to `parent` when the screen was opened by its address. */
export function useGoBack(parent: Href): () => void {
  return () => (router.canGoBack() ? router.back() : router.replace(parent));
}
