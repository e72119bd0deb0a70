import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useTheme } from '../../contexts/ThemeProvider';
import { column, radius, spacing } from '../../utils/theme';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

function Handle(): ReactNode {
  return <View style={[styles.handle, { backgroundColor: useTheme().outline }]} />;
}

/** The library's own handle and background are left out: each presents itself to screen readers as a slider, in English. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { scrim, surface } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Stack fill role="dialog" aria-modal aria-label={title} style={{ backgroundColor: scrim }}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <BottomSheet
        enablePanDownToClose
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        topInset={top + spacing.lg}
        keyboardBlurBehavior="restore"
        handleComponent={Handle}
        backgroundComponent={null}
        style={[styles.sheet, { backgroundColor: surface }]}
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <Stack gap="gutter" style={[styles.content, { paddingBottom: bottom + spacing.md }]}>
            <Row spread style={styles.heading}>
              <Text variant="title" role="heading">
                {title}
              </Text>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </Row>
            {children}
          </Stack>
        </BottomSheetScrollView>
      </BottomSheet>
    </Stack>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl },
  handle: { alignSelf: 'center', width: 36, height: 4, marginTop: spacing.gutter, marginBottom: spacing.xs, borderRadius: radius.pill },
  content: { ...column, paddingHorizontal: spacing.md },
  heading: { marginRight: -spacing.sm, marginBottom: -spacing.sm },
});
