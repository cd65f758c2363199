import { useIsCramped } from '../../hooks/useIsCramped';
import IconTile from '../common/IconTile';
import Words from '../common/Words';
import Column from '../layout/Column';

/** What a short form is for, above its fields. */
export default function Introduction({ icon, tone, title, children }) {
  const isCramped = useIsCramped();
  return (
    <Column>
      {!isCramped && <IconTile icon={icon} tone={tone} size={56} />}
      <Column gap="xs">
        <Words kind="statistic" role="heading" aria-level={2}>
          {title}
        </Words>
        <Words muted kind="lead">
          {children}
        </Words>
      </Column>
    </Column>
  );
}
