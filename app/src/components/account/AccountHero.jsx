import { View } from 'react-native';
import { initialsOf } from '@zoneahead/core/format/names';
import { radius } from '../../config/tokens';
import { useIsCramped } from '../../hooks/useIsCramped';
import { themedSheet, usePalette } from '../../hooks/usePalette';
import Words from '../common/Words';
import Column from '../layout/Column';
import NavyHero from '../layout/NavyHero';
import Row from '../layout/Row';

export default function AccountHero({ name, email }) {
  const styles = useSheet();
  const palette = usePalette();
  const isCramped = useIsCramped();
  return (
    <NavyHero>
      <Words kind="display" role="heading" color={palette.onHero}>
        Account
      </Words>
      <Row gap="lg">
        {!isCramped && (
          <View aria-hidden style={styles.avatar}>
            <Words
              kind="statistic"
              allowFontScaling={false}
              color={palette.good.onSolid}
            >
              {initialsOf(name)}
            </Words>
          </View>
        )}
        <Column fill gap={null}>
          <Words kind="heading" numberOfLines={2} color={palette.onHero}>
            {name}
          </Words>
          <Words numberOfLines={2} color={palette.onHeroMuted}>
            {email}
          </Words>
        </Column>
      </Row>
    </NavyHero>
  );
}

const useSheet = themedSheet(palette => ({
  avatar: {
    width: 64,
    height: 64,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.good.solid,
  },
}));
