import { StyleSheet } from 'react-native';
import { space } from '../../config/tokens';
import LinkButton from '../common/LinkButton';
import Words from '../common/Words';
import Column from '../layout/Column';

/** Whose data a list shows, with a `link` for putting it right. */
export default function SourceCredit({ text, link }) {
  return (
    <Column gap="xs" style={styles.credit}>
      <Words centred muted kind="caption">
        {text}
      </Words>
      <LinkButton look="plain" {...link} />
    </Column>
  );
}

const styles = StyleSheet.create({ credit: { paddingTop: space.xl } });
