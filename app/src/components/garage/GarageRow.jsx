import { useNavigation } from '@react-navigation/native';
import { judgeCompliance } from '@zoneahead/core/vehicles/compliance';
import { useIsCramped } from '../../hooks/useIsCramped';
import Glyph from '../common/Glyph';
import IconTile from '../common/IconTile';
import NumberPlate from '../common/NumberPlate';
import Panel from '../common/Panel';
import Pill from '../common/Pill';
import Words from '../common/Words';
import Column from '../layout/Column';
import Row from '../layout/Row';
import {
  CATEGORY_ICONS,
  COMPLIANCE_LOOKS,
  describeVehicle,
  nameBesidePlate,
} from './vehicleLooks';

export default function GarageRow({ vehicle }) {
  const navigation = useNavigation();
  const isCramped = useIsCramped();
  const open = () =>
    navigation.navigate('VehicleDetail', { vehicleId: vehicle.id });
  return (
    <Panel onPress={open}>
      <Row>
        {!isCramped && (
          <IconTile icon={CATEGORY_ICONS[vehicle.category]} size={52} />
        )}
        <Column fill gap={null}>
          <Words kind="largeTitle" numberOfLines={2}>
            {nameBesidePlate(vehicle)}
          </Words>
          <Words muted>{describeVehicle(vehicle)}</Words>
        </Column>
        <Glyph name="chevron-right" />
      </Row>
      <Row wrap gap="sm">
        <NumberPlate registration={vehicle.registration} />
        <Pill {...COMPLIANCE_LOOKS[judgeCompliance(vehicle).isCompliant]} />
      </Row>
    </Panel>
  );
}
