import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { createContext, useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colours, MOTION_MS, sizes } from '../theme.ts';
import { Heading } from './Heading.tsx';
import { SheetLayer } from './SheetHost.tsx';
import { useBackButton } from './useBackButton.ts';
import { useFocusedFieldInView } from './useFocusedFieldInView.ts';

export const InSheetContext = createContext(false);

const SLIDE = { duration: MOTION_MS };
const GRIP_HEIGHT = 24;

const Scrim = (props: BottomSheetBackdropProps & { pressBehavior?: 'none' }) => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    style={[props.style, styles.scrim]}
  />
);

const FirmScrim = (props: BottomSheetBackdropProps) => <Scrim {...props} pressBehavior="none" />;

const Ground = ({ style }: BottomSheetBackgroundProps) => <View style={[style, styles.ground]} />;

const Grip = () => <View style={styles.grip} />;

type SheetProps = {
  title?: string;
  text?: string;
  /** For content with a vertical drag of its own, such as a wheel. */
  dragsByGripOnly?: boolean;
  /** Keeps the sheet open, while it waits for an answer that the person must see. */
  held?: boolean;
  onClose: () => void;
  children: ReactNode;
};

/**
 * Open for as long as it is rendered. Its children are drawn by `SheetHost`, a render later, so a
 * text field's state has to live in a child or fast typing drops letters.
 */
export const Sheet = ({ title, text, dragsByGripOnly, held, onClose, children }: SheetProps) => {
  const insets = useSafeAreaInsets();
  const scrollView = useFocusedFieldInView(insets.top + GRIP_HEIGHT);
  useEffect(() => Keyboard.dismiss(), []);
  const dismiss = (): void => {
    if (!held) onClose();
  };
  useBackButton(dismiss);

  return (
    <SheetLayer>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={SLIDE}
        backdropComponent={held ? FirmScrim : Scrim}
        backgroundComponent={Ground}
        handleComponent={Grip}
        enableContentPanningGesture={!dragsByGripOnly}
        enablePanDownToClose={!held}
        keyboardBlurBehavior="restore"
        topInset={insets.top}
        onClose={onClose}
      >
        <BottomSheetScrollView ref={scrollView} keyboardShouldPersistTaps="handled">
          <View
            onAccessibilityEscape={dismiss}
            style={[styles.content, { paddingBottom: insets.bottom + sizes.gap }]}
          >
            {title ? <Heading title={title} text={text} /> : null}
            <InSheetContext value>{children}</InSheetContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </SheetLayer>
  );
};

const styles = StyleSheet.create({
  scrim: { backgroundColor: colours.ink },
  ground: {
    backgroundColor: colours.white,
    borderTopLeftRadius: sizes.radius,
    borderTopRightRadius: sizes.radius,
  },
  grip: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    margin: (GRIP_HEIGHT - 4) / 2,
    borderRadius: 2,
    backgroundColor: colours.handle,
  },
  content: { gap: 12, paddingHorizontal: sizes.edge, paddingTop: 4 },
});
