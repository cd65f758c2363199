import Page from '../../components/layout/Page';

export default function GarageList() {
  return <Page title="Garage" />;
}
