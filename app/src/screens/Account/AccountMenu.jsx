import Page from '../../components/layout/Page';

export default function AccountMenu() {
  return <Page title="Account" />;
}
