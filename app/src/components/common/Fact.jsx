import { StyleSheet } from 'react-native';
import { space } from '../../config/tokens';
import { useIsCramped } from '../../hooks/useIsCramped';
import { usePalette } from '../../hooks/usePalette';
import Column from '../layout/Column';
import Row from '../layout/Row';
import Glyph from './Glyph';
import Words from './Words';

/** A label and its value, as a row of a RowGroup. */
export default function Fact({ icon, label, value, tone }) {
  const palette = usePalette();
  if (useIsCramped()) {
    return (
      <Column accessible gap={null} style={styles.row}>
        <Words muted>{label}</Words>
        <Words kind="strong" color={palette[tone]?.ink}>
          {value}
        </Words>
      </Column>
    );
  }
  return (
    <Row accessible style={styles.row}>
      {icon && <Glyph name={icon} size={20} color={palette.muted} />}
      <Words muted style={styles.label}>
        {label}
      </Words>
      <Words kind="strong" color={palette[tone]?.ink} style={styles.value}>
        {value}
      </Words>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md, alignItems: 'flex-start' },
  label: { maxWidth: '48%' },
  value: { flex: 1, textAlign: 'right' },
});
