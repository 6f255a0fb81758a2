import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing, themedStyles, type Gradient } from '@/theme';
import { IconButton } from './ActionButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface ScreenProps {
  /** Without one there is no header, and the content brings its own level 1 heading. */
  title?: string;
  /** Controls at the end of the header. */
  actions?: ReactNode;
  /** The main action, kept above the keyboard and the home bar. */
  footer?: ReactNode;
  /** Turn it off for content that scrolls by itself, and give that `listPadding`. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  refreshControl?: ScrollViewProps['refreshControl'];
  backdrop?: Gradient;
  children: ReactNode;
}

export const listPadding = {
  paddingHorizontal: spacing.gutter,
  paddingTop: spacing.xs,
  paddingBottom: spacing.xl,
};

export function Screen(props: ScreenProps) {
  const {
    title,
    actions,
    footer,
    scroll = true,
    scrollRef,
    refreshControl,
    backdrop,
    children,
  } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isTab = navigation.getState()?.type === 'tab';
  const hasBack = !isTab && navigation.canGoBack();
  return (
    <View
      style={[styles.page, { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }]}
    >
      {backdrop && <LinearGradient colors={backdrop} style={StyleSheet.absoluteFill} />}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {title && (
          <Row gap="xs" style={[styles.header, hasBack && styles.headerWithBack]}>
            {hasBack && <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />}
            <Text variant={hasBack ? 'heading' : 'title'} level={1} style={styles.fill}>
              {title}
            </Text>
            {actions}
          </Row>
        )}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  header: {
    minHeight: sizes.header,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  headerWithBack: { paddingLeft: spacing.sm },
  content: { ...listPadding, flexGrow: 1, gap: spacing.lg },
  footer: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
}));
