import Words from '../common/Words';
import Column from './Column';
import Row from './Row';

export default function Section({ title, trailing, children }) {
  return (
    <Column>
      <Row>
        <Column fill>
          <Words kind="largeTitle" role="heading" aria-level={2}>
            {title}
          </Words>
        </Column>
        {trailing}
      </Row>
      {children}
    </Column>
  );
}
