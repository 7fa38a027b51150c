import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useDeferredValue, useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colours, durations, radii, widths } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/ui/use-is-narrow';
import { useIsTablet } from '@/hooks/ui/use-is-tablet';
import { usePressOnLift } from '@/hooks/ui/use-press-on-lift';
import { ask } from '@/hooks/ui/use-question';
import { raiseShield } from '@/hooks/ui/use-tap-shield';
import { placeToastAgain, useClearOfToast } from '@/hooks/ui/use-toast-place';

import { IconButton } from './Button';
import { Copy } from './Copy';
import { Dialog } from './Dialog';
import { SheetScroller } from './SheetScroller';

/** Sheets draw at the nearest host. A screen whose sheets read its own context puts a host inside that context. */
export { PortalProvider as SheetHost } from '@gorhom/portal';

const MARGIN = 24;
const FULL_HEIGHT = ['100%'];
const SLIDE = { duration: durations.slide };

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Holds typed text, so closing asks first. */
  unsaved?: boolean;
  /** Asked on closing, since `unsaved` reaches a sheet some renders after the first keystroke. */
  isUnsavedNow?: () => boolean;
  /** Takes the full height and leaves scrolling and padding to the children, for a list. */
  tall?: boolean;
  children: ReactNode;
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  const bottomRadius = useIsTablet() ? radii.sheet : 0;
  return (
    <View
      className="rounded-t-sheet bg-card"
      style={[style, { borderBottomLeftRadius: bottomRadius, borderBottomRightRadius: bottomRadius }]}
    />
  );
}

function Handle(): ReactElement {
  return (
    <View className="h-5 items-center justify-center">
      <View className="h-1 w-10 rounded-full" style={{ backgroundColor: colours.line.firm }} />
    </View>
  );
}

function SheetPanel({
  title,
  subtitle,
  onClose,
  unsaved = false,
  isUnsavedNow,
  tall = false,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const floats = useIsTablet();
  const isNarrow = useIsNarrow();
  const paddingBottom = floats ? MARGIN : insets.bottom + 16;
  const topInset = insets.top + MARGIN;
  const bottomInset = floats ? insets.bottom + MARGIN : 0;
  // The screen dims in the tap's own frame, and the sheet, which takes longer than one to build, follows.
  const isDimmed = useDeferredValue(true, false);

  async function close(): Promise<void> {
    const mayClose =
      !(unsaved || isUnsavedNow?.()) ||
      (await ask({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        destructive: true,
      }));
    if (mayClose) onClose();
  }

  const closeLift = usePressOnLift(close);
  const bar = useClearOfToast();
  const header = (
    <View ref={bar} className={`flex-row items-start gap-2 ${tall ? 'pb-3 pl-4 pr-2' : '-mr-2'}`}>
      <View className="flex-1 pt-2">
        <Copy role="heading" aria-level={2} variant={isNarrow ? 'heading' : 'title'} numberOfLines={2}>
          {title}
        </Copy>
        {subtitle ? (
          <Copy variant="note" ink="neutral">
            {subtitle}
          </Copy>
        ) : null}
      </View>
      <IconButton {...closeLift.props} icon="x" label={t('common.close')} onPress={close} />
    </View>
  );

  return (
    <Dialog label={title} onDismiss={close}>
      {isDimmed && (
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={SLIDE}
          backgroundComponent={Background}
          handleComponent={Handle}
          snapPoints={tall ? FULL_HEIGHT : undefined}
          enableDynamicSizing={!tall}
          enablePanDownToClose={!unsaved}
          enableContentPanningGesture={false}
          keyboardBlurBehavior="restore"
          onChange={placeToastAgain}
          onClose={onClose}
          // Attached, its container scrolls in a browser when a field takes focus during the slide.
          detached
          enableOverDrag={false}
          topInset={topInset}
          bottomInset={bottomInset}
          // After a resize the library will not move a sheet to position 0, and would leave its end off the screen.
          maxDynamicContentSize={height - topInset - bottomInset - 1}
          style={floats && { marginHorizontal: Math.max(MARGIN, (width - widths.sheet) / 2) }}
        >
          {tall ? (
            <View className="flex-1" style={{ paddingBottom }}>
              {header}
              {children}
            </View>
          ) : (
            <SheetScroller>
              <View className="gap-4 px-5" style={{ paddingBottom }}>
                {header}
                {children}
              </View>
            </SheetScroller>
          )}
        </BottomSheet>
      )}
    </Dialog>
  );
}

/** Open while it is mounted. */
export function Sheet(props: SheetProps): ReactElement {
  // React draws the portal's removal together with the shield, and so in the tap's own frame.
  useEffect(() => raiseShield, []);
  return (
    <Portal>
      <SheetPanel {...props} />
    </Portal>
  );
}
