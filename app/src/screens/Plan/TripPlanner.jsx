import Page from '../../components/layout/Page';

export default function TripPlanner() {
  return <Page title="Plan" />;
}
