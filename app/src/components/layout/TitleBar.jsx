import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../config/tokens';
import { useIsTab } from '../../hooks/useFootRoom';
import RoundButton from '../common/RoundButton';
import Words from '../common/Words';
import Row from './Row';

/** A tab's large title, or an inner screen's title with its back arrow. */
export default function TitleBar({ title, trailing }) {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const hasBack = !useIsTab() && navigation.canGoBack();
  return (
    <Row
      gap="xs"
      style={[styles.bar, hasBack && styles.withBack, { marginTop: top }]}
    >
      {hasBack && (
        <RoundButton
          icon="arrow-left"
          label="Back"
          onPress={navigation.goBack}
        />
      )}
      <Words
        kind={hasBack ? 'heading' : 'display'}
        role="heading"
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Words>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 64, paddingHorizontal: space.lg, paddingTop: space.sm },
  withBack: { minHeight: 56, paddingHorizontal: space.sm, paddingTop: 0 },
  title: { flex: 1, minWidth: 0 },
});
