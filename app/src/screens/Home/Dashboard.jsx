import Page from '../../components/layout/Page';

export default function Dashboard() {
  return <Page title="Home" />;
}
