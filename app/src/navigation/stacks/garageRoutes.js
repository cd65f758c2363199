import NewVehicle from '../../screens/Garage/NewVehicle';
import VehicleDetail from '../../screens/Garage/VehicleDetail';
import VehicleEditor from '../../screens/Garage/VehicleEditor';

export const garageRoutes = [
  { name: 'AddVehicle', component: NewVehicle },
  {
    name: 'VehicleDetail',
    component: VehicleDetail,
    path: 'vehicle/:vehicleId',
  },
  { name: 'VehicleEditor', component: VehicleEditor },
];
