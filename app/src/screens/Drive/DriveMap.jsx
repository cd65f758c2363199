import Page from '../../components/layout/Page';

export default function DriveMap() {
  return <Page title="Map" />;
}
