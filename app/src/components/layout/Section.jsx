import { StyleSheet } from 'react-native';
import { useIsCramped } from '../../hooks/useIsCramped';
import Words from '../common/Words';
import Column from './Column';
import Row from './Row';

export default function Section({ title, trailing, children }) {
  const isCramped = useIsCramped();
  return (
    <Column>
      <Row spread wrap={isCramped}>
        <Column fill={!isCramped} style={styles.title}>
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

const styles = StyleSheet.create({ title: { maxWidth: '100%' } });
