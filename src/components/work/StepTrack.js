import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../styles/theme.js';
import { Column, Row } from '../common/layout.js';
import { Caption } from '../common/Txt.js';

const STEPS = ['travel', 'arrive', 'work', 'paid'];

export function StepTrack({ current }) {
  const { t } = useTranslation();
  return (
    <Row gap={6} top>
      {STEPS.map((step, index) => (
        <Column key={step} grow gap={2}>
          <View style={[styles.segment, index <= STEPS.indexOf(current) && styles.reached]} />
          <Caption center bold={step === current} color={step === current ? colors.navy : colors.textMuted}>
            {t(`job.step.${step}`)}
          </Caption>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { height: 4, borderRadius: radii.round, backgroundColor: colors.border },
  reached: { backgroundColor: colors.navy },
});
