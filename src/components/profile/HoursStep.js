import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DAY_PARTS, isSameSlot, WEEKDAYS } from '../../../rules/availability.js';
import { clockText, weekdayName } from '../../utils/dates.js';
import { IconButton, LinkButton } from '../common/Button.js';
import { RowsCard } from '../common/Card.js';
import { ChipChoice } from '../common/Chip.js';
import { InfoRow } from '../common/rows.js';
import { ExactHours } from './ExactHours.js';
import { HoursGrid } from './HoursGrid.js';

const slotsOn = (weekdays, parts) =>
  weekdays.flatMap((weekday) => parts.map((part) => ({ weekday, ...DAY_PARTS[part] })));

const PRESETS = {
  daytime: slotsOn(WEEKDAYS, ['morning', 'afternoon']),
  mornings: slotsOn(WEEKDAYS, ['morning']),
  evenings: slotsOn(WEEKDAYS, ['evening']),
  weekends: slotsOn([6, 0], ['morning', 'afternoon', 'evening']),
  anyTime: slotsOn(WEEKDAYS, Object.keys(DAY_PARTS)),
};

const without = (slots, unwanted) =>
  slots.filter((slot) => !unwanted.some((other) => isSameSlot(slot, other)));

export function HoursStep({ form: { availability: slots }, change }) {
  const { t } = useTranslation();
  const [isAddingExact, setIsAddingExact] = useState(false);
  const setSlots = (availability) => change({ availability });
  const toggle = (slot) =>
    setSlots(without([slot], slots).length > 0 ? [...slots, slot] : without(slots, [slot]));
  const exactSlots = without(slots, PRESETS.anyTime);
  const presets = Object.keys(PRESETS);
  const preset = presets.find(
    (name) => PRESETS[name].length === slots.length && without(slots, PRESETS[name]).length === 0,
  );

  function addExact(added) {
    setSlots([...without(slots, added), ...added]);
    setIsAddingExact(false);
  }

  return (
    <>
      <ChipChoice
        options={presets.map((value) => ({ value, label: t(`hours.preset.${value}`) }))}
        value={preset}
        onChange={(name) => setSlots(PRESETS[name])}
      />
      <HoursGrid slots={slots} onToggle={toggle} />
      {exactSlots.length > 0 && (
        <RowsCard>
          {exactSlots.map((slot) => {
            const times = `${clockText(slot.start)} – ${clockText(slot.end)}`;
            const title = weekdayName(slot.weekday);
            return (
              <InfoRow
                key={title + times}
                icon="time-outline"
                title={title}
                detail={slot.end <= slot.start ? t('hours.nextDay', { times }) : times}
              >
                <IconButton
                  name="trash-outline"
                  tone="quiet"
                  label={t('common.remove', { what: `${title} ${times}` })}
                  onPress={() => toggle(slot)}
                />
              </InfoRow>
            );
          })}
        </RowsCard>
      )}
      {isAddingExact ? (
        <ExactHours onAdd={addExact} />
      ) : (
        <LinkButton
          icon="add-circle-outline"
          label={t('hours.addExact')}
          onPress={() => setIsAddingExact(true)}
        />
      )}
    </>
  );
}
