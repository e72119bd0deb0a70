import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { IconTile } from '../../components/IconTile';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../contexts/ThemeProvider';
import { radius, shadow, spacing } from '../../utils/theme';

interface SwipeableRowProps extends PropsWithChildren {
  itemId: string;
  onPress: () => void;
  onDelete: () => void;
}

const renderBin = (): ReactNode => (
  <View style={styles.bin}>
    <IconTile name="delete-outline" tone="danger" size={48} />
  </View>
);

export function SwipeableRow({ itemId, onPress, onDelete, children }: SwipeableRowProps): ReactNode {
  const { t } = useTranslation();
  const { surface } = useTheme();
  const swipeable = useRef<SwipeableMethods>(null);
  // With a mouse, the end of a swipe is also a press.
  const isSwiped = useRef(false);

  // The list recycles its rows, open or not.
  useEffect(() => {
    if (isSwiped.current) swipeable.current?.reset();
    isSwiped.current = false;
  }, [itemId]);

  return (
    <Swipeable
      ref={swipeable}
      renderRightActions={renderBin}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableWillOpen={onDelete}
      onSwipeableOpen={() => swipeable.current?.close()}
      onSwipeableClose={() => (isSwiped.current = false)}
    >
      <Touchable
        accessibilityActions={[{ name: 'delete', label: t('deleteAd.action') }]}
        onAccessibilityAction={onDelete}
        onPress={() => isSwiped.current || onPress()}
        style={[styles.row, { backgroundColor: surface }]}
      >
        {children}
      </Touchable>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: spacing.md, marginVertical: spacing.xs, padding: spacing.md, borderRadius: radius.lg, boxShadow: shadow.low },
  bin: { justifyContent: 'center', paddingHorizontal: spacing.lg },
});
