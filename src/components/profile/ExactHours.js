import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { clockMinutes, WEEKDAYS } from '../../../rules/availability.js';
import { DAY_MINUTES } from '../../../rules/indianTime.js';
import { clockText, twoDigits, weekdayName } from '../../utils/dates.js';
import { Button, IconButton } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { Chip, ChipWrap } from '../common/Chip.js';
import { Column, Row } from '../common/layout.js';
import { Caption, Txt } from '../common/Txt.js';

const STEP_MINUTES = 30;

function ClockStepper({ label, clock, onChange }) {
  const { t } = useTranslation();
  function shift(minutes) {
    const total = (clockMinutes(clock) + minutes + DAY_MINUTES) % DAY_MINUTES;
    onChange(`${twoDigits(Math.floor(total / 60))}:${twoDigits(total % 60)}`);
  }
  return (
    <Row>
      <IconButton
        repeatable
        name="remove"
        label={t('hours.earlier', { what: label })}
        onPress={() => shift(-STEP_MINUTES)}
      />
      <Column center grow>
        <Caption>{label}</Caption>
        <Txt size="title" bold>
          {clockText(clock)}
        </Txt>
      </Column>
      <IconButton
        repeatable
        name="add"
        label={t('hours.later', { what: label })}
        onPress={() => shift(STEP_MINUTES)}
      />
    </Row>
  );
}

/** Makes slots with exact times, on as many days as are picked. */
export function ExactHours({ onAdd }) {
  const { t } = useTranslation();
  const [weekdays, setWeekdays] = useState([]);
  const [start, setStart] = useState('09:00');
  const [end, setEnd] = useState('17:00');
  const toggle = (day) =>
    setWeekdays(weekdays.includes(day) ? weekdays.filter((other) => other !== day) : [...weekdays, day]);
  return (
    <Card title={t('hours.exact')}>
      <ChipWrap>
        {WEEKDAYS.map((day) => (
          <Chip
            key={day}
            role="checkbox"
            label={weekdayName(day, 'short')}
            selected={weekdays.includes(day)}
            onPress={() => toggle(day)}
          />
        ))}
      </ChipWrap>
      <ClockStepper label={t('hours.from')} clock={start} onChange={setStart} />
      <ClockStepper label={t('hours.until')} clock={end} onChange={setEnd} />
      {end <= start && <Caption center>{t('hours.overnight')}</Caption>}
      <Button
        look="plain"
        label={weekdays.length > 0 ? t('hours.add') : t('hours.pickDays')}
        disabled={weekdays.length === 0}
        onPress={() => onAdd(weekdays.map((weekday) => ({ weekday, start, end })))}
      />
    </Card>
  );
}
