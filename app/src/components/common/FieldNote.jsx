import { usePalette } from '../../hooks/usePalette';
import Words from './Words';

/** The line under a field: its error, or else its hint. */
export default function FieldNote({ error, hint }) {
  const palette = usePalette();
  if (error) {
    return (
      <Words kind="detail" role="alert" color={palette.danger.ink}>
        {error}
      </Words>
    );
  }
  return hint ? (
    <Words muted kind="detail">
      {hint}
    </Words>
  ) : null;
}
