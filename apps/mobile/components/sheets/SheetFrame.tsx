import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { colors, radius, space } from '@/theme';

export type SheetFrameProps = { maxHeight: number; onDragAway: () => void; backdrop: ReactNode; children: ReactNode };

const HANDLE_HEIGHT = 24;

const Handle = (): ReactElement => (
  <View style={styles.handle}>
    <View style={styles.grip} />
  </View>
);

/** Slides up to the height of its content. Only the handle drags it, so that scrolling a form never closes it. */
export const SheetFrame = ({ maxHeight, onDragAway, backdrop, children }: SheetFrameProps): ReactElement => {
  const sheet = useRef<BottomSheet>(null);
  return (
    <GestureHandlerRootView style={styles.root}>
      {backdrop}
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        enableContentPanningGesture={false}
        animationConfigs={{ duration: 220 }}
        backgroundComponent={null}
        handleComponent={Handle}
        style={styles.sheet}
        onClose={() => {
          onDragAway();
          // The owner may keep it open, to ask about unsaved text.
          sheet.current?.expand();
        }}
      >
        <BottomSheetView style={{ maxHeight: maxHeight - HANDLE_HEIGHT }}>{children}</BottomSheetView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1 },
  sheet: { backgroundColor: colors.sheet, borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', paddingTop: space.md },
  grip: { width: 44, height: 5, borderRadius: radius.pill, backgroundColor: colors.edge },
});
