import { useImperativeHandle, useRef, useState, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../contexts/ThemeProvider';
import { column, spacing } from '../utils/theme';

export interface Scroller {
  toTop: () => void;
  to: (target: View | null) => void;
}

interface ScreenProps extends PropsWithChildren {
  /** Continues the navigation bar, and scrolls away. */
  header?: ReactNode;
  /** Stays in view, above the keyboard too. */
  footer?: ReactNode;
  /** The tab bar already clears the home bar. */
  inTabs?: boolean;
  scroller?: Ref<Scroller>;
}

export function Screen({ header, footer, inTabs, scroller, children }: ScreenProps): ReactNode {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const homeBar = inTabs ? 0 : insets.bottom;
  const bar = { backgroundColor: theme.surface, borderColor: theme.divider };
  const frame = useRef<View>(null);
  const scrollView = useRef<ScrollView>(null);
  const page = useRef<View>(null);
  const [top, setTop] = useState(0);

  useImperativeHandle(scroller, () => ({
    toTop: () => scrollView.current?.scrollTo({ y: 0 }),
    to: target => page.current && target?.measureLayout(page.current, (_x, y) => scrollView.current?.scrollTo({ y: y - spacing.gutter })),
  }));

  return (
    <View ref={frame} style={styles.fill} onLayout={() => frame.current?.measureInWindow((_x, y) => setTop(y))}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
        <ScrollView ref={scrollView} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.grow}>
          <View ref={page} collapsable={false} style={styles.grow}>
            {header && (
              <View style={[styles.header, bar]}>
                <View style={styles.headerContent}>{header}</View>
              </View>
            )}
            <View style={[styles.content, !footer && { paddingBottom: spacing.md + homeBar }]}>{children}</View>
          </View>
        </ScrollView>
        {footer && (
          <View style={[styles.footer, bar, { paddingBottom: homeBar }]}>
            <View style={styles.footerContent}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  header: { borderBottomWidth: 1 },
  headerContent: { ...column, paddingHorizontal: spacing.md },
  content: { ...column, flexGrow: 1, gap: spacing.gutter, padding: spacing.md },
  footer: { borderTopWidth: 1 },
  footerContent: { ...column, gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.gutter },
});
