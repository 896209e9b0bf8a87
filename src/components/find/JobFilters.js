import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMe } from '../../hooks/useMe.js';
import { skillName } from '../../utils/figures.js';
import { IconButton } from '../common/Button.js';
import { ChipChoice } from '../common/Chip.js';
import { Row } from '../common/layout.js';

export const countJobs = (counts, { skillId, day }) =>
  counts
    .filter((count) => (!skillId || count.skillId === skillId) && (!day || count.day === day))
    .reduce((sum, count) => sum + count.jobs, 0);

/** Chips for one filter. Each shows how many jobs it would leave, given the other filter. */
function FilterChips({ name, values, nameOf, filters, counts, onChange, style }) {
  const options = [undefined, ...values].map((value) => ({
    value,
    label: counts ? `${nameOf(value)} ${countJobs(counts, { ...filters, [name]: value })}` : nameOf(value),
  }));
  return (
    <ChipChoice
      scrolls
      options={options}
      value={filters[name]}
      onChange={(value) => onChange({ [name]: value })}
      style={style}
    />
  );
}

export function SkillFilter({ showsMap, onToggleMap, ...props }) {
  const { t } = useTranslation();
  const skillIds = useMe().skills.map(({ skillId }) => skillId);
  return (
    <Row>
      <FilterChips
        name="skillId"
        values={skillIds}
        nameOf={(skillId) => (skillId ? skillName(skillId) : t('common.all'))}
        style={styles.skills}
        {...props}
      />
      <IconButton
        name={showsMap ? 'list' : 'map-outline'}
        label={showsMap ? t('home.showList') : t('home.showMap')}
        onPress={onToggleMap}
      />
    </Row>
  );
}

export function DayFilter(props) {
  const { t } = useTranslation();
  return (
    <FilterChips
      name="day"
      values={['today', 'tomorrow', 'later']}
      nameOf={(day = 'any') => t(`home.day.${day}`)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ skills: { flexGrow: 1, flexBasis: 0, marginRight: 0 } });
