import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isActive, isRunning } from '../../../rules/jobSteps.js';
import { useMyJobs } from '../../hooks/useJobs.js';
import { colors, space, TOUCH_SIZE } from '../../styles/theme.js';
import { skillName } from '../../utils/figures.js';
import { Icon } from '../common/Icon.js';
import { Touch } from '../common/Touch.js';
import { Txt } from '../common/Txt.js';
import { STAGE_LOOKS } from './jobStage.js';
import { Stopwatch } from './Stopwatch.js';

export function ActiveJobBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const job = useMyJobs('active').rows.find(isActive);
  if (!job) return null;
  return (
    <Touch onPress={() => navigation.navigate('ActiveJob', { jobId: job.id })} style={styles.bar}>
      <Icon name={STAGE_LOOKS[job.status].icon} color={colors.onNavy} />
      <Txt
        size="small"
        bold
        grow
        color={colors.onNavy}
      >{`${t(`job.stage.${job.status}`)} · ${skillName(job.skillId)}`}</Txt>
      {isRunning(job) && <Stopwatch since={job.actualStart} />}
      <Icon name="chevron-forward" color={colors.onNavy} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.gutter,
    backgroundColor: colors.money,
  },
});
