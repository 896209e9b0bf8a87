import { useTranslation } from 'react-i18next';
import { useMe, useProfileSave } from '../../hooks/useMe.js';
import { weekdayName } from '../../utils/dates.js';
import { skillName } from '../../utils/figures.js';
import { profileOf } from '../../utils/profileForm.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { FailureNotice } from '../common/Notice.js';
import { InfoRow } from '../common/rows.js';
import { skillLook } from '../jobs/SkillTile.js';

const KINDS = {
  radius: {
    look: () => ({ icon: 'resize', tone: 'money' }),
    apply: (profile, { radiusKm }) => ({ radiusKm }),
  },
  slot: {
    look: () => ({ icon: 'time-outline', tone: 'link' }),
    apply: ({ availability }, { slot }) => ({ availability: [...availability, slot] }),
  },
  skill: {
    look: ({ skillId }) => skillLook(skillId),
    apply: ({ skills }, { skillId, lowestRate }) => ({
      skills: [...skills, { skillId, hourlyRate: lowestRate }],
    }),
  },
};

function Opening({ opening, onApplied }) {
  const { t } = useTranslation();
  const profile = profileOf(useMe());
  const save = useProfileSave({ onDone: onApplied });
  const { kind, jobs, lowestRate, highestRate, slot } = opening;
  const facts = {
    count: jobs,
    km: opening.radiusKm,
    skill: opening.skillId && skillName(opening.skillId),
    slot: slot && `${weekdayName(slot.weekday)} ${t(`hours.part.${opening.dayPart}`).toLowerCase()}`,
  };
  const pay = t(lowestRate === highestRate ? 'openings.oneRate' : 'openings.rates', {
    lowestRate,
    highestRate,
  });
  const apply = () => save.run({ ...profile, ...KINDS[kind].apply(profile, opening) });

  return (
    <Card style={{ gap: 4, paddingTop: 6 }}>
      <InfoRow {...KINDS[kind].look(opening)} title={t(`openings.${kind}.title`, facts)} detail={pay} />
      <FailureNotice of={save} />
      <Button
        label={t(`openings.${kind}.action`, facts)}
        busy={save.busy || Boolean(save.result)}
        onPress={apply}
      />
    </Card>
  );
}

/** Changes that would bring more jobs, each with its real count and applied in one tap. */
export function Openings({ openings = [], onApplied }) {
  return openings.map((opening) => (
    <Opening key={JSON.stringify(opening)} opening={opening} onApplied={onApplied} />
  ));
}
