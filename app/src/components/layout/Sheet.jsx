import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '../../config/tokens';
import { useBackButton } from '../../hooks/useBackButton';
import { useBannerHeight } from '../../hooks/useDriveAlerts';
import { themedSheet } from '../../hooks/usePalette';
import RoundButton from '../common/RoundButton';
import Words from '../common/Words';
import Column from './Column';
import Row from './Row';

const Backdrop = props => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    accessibilityLabel="Dismiss sheet"
  />
);

// The library's own ground and handle call themselves sliders to screen readers.
const Ground = ({ style }) => <View style={[style, useSheet().ground]} />;
const Handle = () => <View style={useSheet().handle} />;

/** A bottom sheet as tall as its content. Render it only while it is open. */
export default function Sheet({ title, leading, onClose, children }) {
  const styles = useSheet();
  const insets = useSafeAreaInsets();
  const head = Math.max(space.huge, useBannerHeight() + space.sm);
  const sheet = useRef(null);
  const [hasRisen, setHasRisen] = useState(false);
  const close = hasRisen ? () => sheet.current.close() : onClose;

  useBackButton(close);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          // An open sheet does not follow a new inset, and would lose its foot.
          key={head}
          ref={sheet}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          enablePanDownToClose
          keyboardBlurBehavior="restore"
          topInset={insets.top + head}
          backdropComponent={Backdrop}
          backgroundComponent={Ground}
          handleComponent={Handle}
          onChange={() => setHasRisen(true)}
          onClose={onClose}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            stickyHeaderIndices={[0]}
          >
            <View style={styles.heading}>
              <Row gap="sm">
                {leading}
                <Column fill>
                  <Words kind="heading" role="heading">
                    {title}
                  </Words>
                </Column>
                <RoundButton icon="close" label="Close" onPress={close} />
              </Row>
            </View>
            <Column
              gap="lg"
              style={[
                styles.content,
                { paddingBottom: insets.bottom + space.xl },
              ]}
            >
              {children}
            </Column>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  );
}

const useSheet = themedSheet(palette => ({
  ground: {
    pointerEvents: 'none',
    backgroundColor: palette.page,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    borderTopWidth: 1,
    borderColor: palette.line,
  },
  handle: {
    alignSelf: 'center',
    width: 48,
    height: 5,
    margin: space.sm,
    borderRadius: radius.round,
    backgroundColor: palette.line,
  },
  heading: {
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
    backgroundColor: palette.page,
  },
  content: { paddingHorizontal: space.lg, paddingTop: space.sm },
}));
