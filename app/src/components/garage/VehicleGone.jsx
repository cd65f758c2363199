import { useNavigation } from '@react-navigation/native';
import StateMessage from '../common/StateMessage';
import Page from '../layout/Page';

/** Where an old reminder leads once its vehicle has been deleted. */
export default function VehicleGone() {
  const navigation = useNavigation();
  return (
    <Page title="Vehicle">
      <StateMessage
        icon="garage-open-variant"
        title="Not in your garage"
        message="This vehicle has been deleted, or belongs to another account."
        action={{
          label: 'Open the garage',
          onPress: () => navigation.popTo('Tabs', { screen: 'Garage' }),
        }}
      />
    </Page>
  );
}
