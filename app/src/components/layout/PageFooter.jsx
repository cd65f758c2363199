import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { space } from '../../config/tokens';
import { useFootRoom } from '../../hooks/useFootRoom';
import { themedSheet } from '../../hooks/usePalette';

const DOUBLE_TAP_MS = 300;

/** Deaf at first, or a double tap on the step before would press this one too. */
export default function PageFooter({ children }) {
  const styles = useSheet();
  const paddingBottom = useFootRoom();
  const [isNew, setIsNew] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsNew(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={[styles.footer, { paddingBottom }, isNew && styles.deaf]}>
      {children}
    </View>
  );
}

const useSheet = themedSheet(palette => ({
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: palette.card,
  },
  deaf: { pointerEvents: 'box-only', userSelect: 'none' },
}));
