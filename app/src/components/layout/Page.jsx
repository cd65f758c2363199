import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { space } from '../../config/tokens';
import { useFootRoom } from '../../hooks/useFootRoom';
import { themedSheet } from '../../hooks/usePalette';
import NavyStatusBar from './NavyStatusBar';
import PageFooter from './PageFooter';
import TitleBar from './TitleBar';

/**
 * A screen: a `title` bar or a `hero` that scrolls away, the content, and a
 * `footer` that stays above the keyboard. A `fixed` page neither scrolls nor
 * pads, for content that is a list or map.
 */
export default function Page({
  title,
  trailing,
  hero,
  footer,
  fixed,
  children,
  ...scrollProps
}) {
  const styles = useSheet();
  const footRoom = { paddingBottom: useFootRoom() };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {hero && <NavyStatusBar />}
      {title ? <TitleBar title={title} trailing={trailing} /> : null}
      {fixed ? (
        <View style={styles.page}>{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scroll}
          {...scrollProps}
        >
          {hero}
          <View
            style={[
              styles.content,
              hero && styles.underHero,
              !footer && footRoom,
            ]}
          >
            {children}
          </View>
        </ScrollView>
      )}
      {footer && <PageFooter>{footer}</PageFooter>}
    </KeyboardAvoidingView>
  );
}

const useSheet = themedSheet(palette => ({
  page: { flex: 1, backgroundColor: palette.page },
  scroll: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: space.xl,
    padding: space.lg,
    paddingTop: space.sm,
  },
  underHero: { paddingTop: space.xl },
}));
