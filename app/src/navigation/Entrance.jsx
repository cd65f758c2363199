import { View } from 'react-native';
import BrandMark from '../components/common/BrandMark';
import StateMessage from '../components/common/StateMessage';
import { useEntryStage } from '../hooks/useEntryStage';
import { themedSheet } from '../hooks/usePalette';
import StageNavigator from './StageNavigator';

/** Holds the launch screen until what the phone has stored is open. */
export default function Entrance() {
  const styles = useSheet();
  const { stage, problem, retry } = useEntryStage();
  if (stage === 'starting') {
    return (
      <View style={styles.launch}>
        <BrandMark bare size={144} />
      </View>
    );
  }
  if (stage === 'unreadable') {
    return (
      <StateMessage
        icon="database-alert"
        tone="caution"
        title="Your saved data didn't open"
        message={problem}
        action={{ label: 'Try again', onPress: retry }}
      />
    );
  }
  return <StageNavigator stage={stage} />;
}

const useSheet = themedSheet(palette => ({
  launch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.hero,
  },
}));
