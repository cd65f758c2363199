import { StyleSheet, View } from 'react-native';
import { countOf, formatMetres } from '@zoneahead/core/format/amounts';
import { unbroken } from '@zoneahead/core/format/words';
import { space } from '../../config/tokens';
import { useIsCramped } from '../../hooks/useIsCramped';
import Words from '../common/Words';
import Column from '../layout/Column';
import Row from '../layout/Row';

/** How many places a search found, under any `headline` and beside `sorting`. */
export default function ResultLine({ count, noun, search, headline, sorting }) {
  const isCramped = useIsCramped();
  return (
    <Row wrap gap="sm">
      <Column fill gap={null} role="status" style={styles.words}>
        {headline && <Words kind="strong">{headline}</Words>}
        <Words muted kind={headline ? 'detail' : 'strong'}>
          {search.result.hasMore && 'Nearest '}
          {sorting ? count : countOf(count, noun)} within{' '}
          {unbroken(formatMetres(search.radiusM))}
        </Words>
      </Column>
      {sorting && (
        <View style={isCramped ? styles.beneath : styles.beside}>
          {sorting}
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { paddingVertical: space.xs },
  beside: { width: '54%', maxWidth: 190 },
  beneath: { width: '100%' },
});
