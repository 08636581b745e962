import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '@/api/online';
import { KeyboardAwareScrollView, KeyboardStickyView } from '@/device/keyboard';
import { NightSky } from './art/night-sky';
import { IconButton } from './button';
import { Column, pageStyle, Row } from './layout';
import { OfflineBadge } from './notice';
import { OwnBack } from './own-back';
import { Text } from './text';
import { colors, space } from './tokens';

/** Back, or Home where a link opened this screen and there is nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface ScreenProps {
  /** Large on a tab; small, beside the arrow, with `back`. */
  title?: string;
  back?: boolean | (() => void);
  /** Icon buttons at the end of the top bar. */
  actions?: ReactNode;
  /** Stays in view at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Off where the child is a list that scrolls by itself, such as `List`. */
  scroll?: boolean;
  children: ReactNode;
}

function TopBar({ title, back, actions }: Pick<ScreenProps, 'title' | 'back' | 'actions'>): ReactNode {
  return (
    <Row gap="xs" style={[pageStyle, back ? styles.backBar : styles.tabBar]}>
      {typeof back === 'function' && <OwnBack onBack={back} />}
      {back && <IconButton icon="back" label="Geri" onPress={back === true ? goBack : back} />}
      <Column grow>
        {title && (
          <Text variant={back ? 'heading' : 'title'} aria-level={1} maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
        )}
      </Column>
      {actions}
    </Row>
  );
}

/** The night sky, the safe area, the top bar and a scrolling column whose children stand well apart. */
export function Screen({ footer, scroll = true, children, ...bar }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const online = useOnline();
  const [scrolled, setScrolled] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <NightSky />
      {!online && <OfflineBadge />}
      {(bar.title || bar.back) && (
        <View style={[styles.top, scrolled && styles.ruled]}>
          <TopBar {...bar} />
        </View>
      )}
      {scroll ? (
        <KeyboardAwareScrollView
          // In a browser, a page of plain text can then be scrolled by keyboard.
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          bottomOffset={footerHeight + space.xl}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > space.md)}
          contentContainerStyle={styles.filled}
        >
          <Column
            gap="xl"
            style={[pageStyle, styles.content, { paddingBottom: space.xl + (footer ? 0 : insets.bottom) }]}
          >
            {children}
          </Column>
        </KeyboardAwareScrollView>
      ) : (
        children
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[styles.footer, { paddingBottom: insets.bottom + space.md }]}
        >
          <Column
            gap="sm"
            style={pageStyle}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </Column>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.night },
  top: { borderBottomWidth: 1, borderColor: 'transparent' },
  // The page slides away under a line, not into thin air.
  ruled: { borderColor: colors.line },
  backBar: { minHeight: 56, paddingLeft: 6, paddingRight: space.sm },
  tabBar: { minHeight: 68, paddingTop: space.md, paddingRight: space.sm },
  filled: { flexGrow: 1 },
  content: { flexGrow: 1, paddingTop: space.md },
  footer: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.night,
  },
});
