import BrandMark from '../../components/common/BrandMark';
import LinkButton from '../../components/common/LinkButton';
import MenuRow from '../../components/common/MenuRow';
import Notice from '../../components/common/Notice';
import RowGroup from '../../components/common/RowGroup';
import Words from '../../components/common/Words';
import Column from '../../components/layout/Column';
import Page from '../../components/layout/Page';
import Row from '../../components/layout/Row';
import Section from '../../components/layout/Section';
import {
  APP_VERSION,
  DATA_CREDITS,
  LICENCE_URLS,
  WHAT_IS_STORED,
} from '../../config/about';

const rowsOf = entries =>
  entries.map(entry => <MenuRow key={entry.title} {...entry} />);

export default function About() {
  return (
    <Page title="About and privacy">
      <Row gap="lg">
        <BrandMark size={64} />
        <Column fill gap={null}>
          <Words kind="statistic">ZoneAhead</Words>
          <Words muted>Version {APP_VERSION}</Words>
        </Column>
      </Row>
      <Notice message="Charges are estimates, and road signs always come first. ZoneAhead never takes payment: it links to each zone's official site." />
      <Section title="What is stored, and where">
        <RowGroup>{rowsOf(WHAT_IS_STORED)}</RowGroup>
      </Section>
      <Section title="Data credits">
        <RowGroup>{rowsOf(DATA_CREDITS)}</RowGroup>
        {LICENCE_URLS.map(url => (
          <LinkButton key={url} label="Licence" url={url} />
        ))}
      </Section>
    </Page>
  );
}
