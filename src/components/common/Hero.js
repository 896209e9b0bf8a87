import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { colors, gradients, radii, shadows, space } from '../../styles/theme.js';
import { Icon } from './Icon.js';
import { Column, Row } from './layout.js';
import { Caption, Txt } from './Txt.js';

const LONG_AMOUNT = 9;
const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

export function Hero({ style, children }) {
  return (
    <LinearGradient colors={gradients.hero} {...DIAGONAL} style={[styles.hero, style]}>
      <View style={styles.circle} />
      {children}
    </LinearGradient>
  );
}

export function HeroAmount({ label, amount, size = 'figure' }) {
  return (
    <Column style={styles.amount}>
      <Caption color={colors.onNavySoft}>{label}</Caption>
      <Txt size={amount.length > LONG_AMOUNT ? 'figure' : size} bold color={colors.onNavy}>
        {amount}
      </Txt>
    </Column>
  );
}

/** Each figure is `{ value }` under a `label` or an `icon`. `starred` puts a star before the value. */
export function FigureStrip({ figures }) {
  return (
    <View style={styles.strip}>
      {figures.map(({ label, icon, value, starred }, index) => (
        <Column key={label ?? icon} center grow style={[styles.figure, index > 0 && styles.divided]}>
          {icon ? (
            <Icon name={icon} color={colors.onNavySoft} />
          ) : (
            <Caption center color={colors.onNavySoft}>
              {label}
            </Caption>
          )}
          <Row gap={3}>
            {starred && <Icon name="star" size={15} color={colors.star} />}
            <Txt bold center color={colors.onNavy}>
              {value}
            </Txt>
          </Row>
        </Column>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: space.md,
    padding: space.gutter,
    borderRadius: radii.hero,
    overflow: 'hidden',
    backgroundColor: colors.navy,
    ...shadows.hero,
  },
  circle: {
    position: 'absolute',
    top: -60,
    right: -40,
    width: 170,
    height: 170,
    borderRadius: radii.round,
    backgroundColor: colors.glassFaint,
  },
  amount: { flexShrink: 1 },
  strip: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    paddingVertical: space.sm,
    borderRadius: 14,
    backgroundColor: colors.glass,
  },
  figure: { paddingHorizontal: space.xs },
  divided: { borderLeftWidth: 1, borderColor: colors.glassLine },
});
