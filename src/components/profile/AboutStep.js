import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { compactText } from '../../../rules/typedInput.js';
import { useMe } from '../../hooks/useMe.js';
import { usePhotoPicker } from '../../hooks/usePhotoPicker.js';
import { space } from '../../styles/theme.js';
import { Avatar } from '../common/Avatar.js';
import { Card } from '../common/Card.js';
import { Field, FieldError } from '../common/Field.js';
import { Column, Row } from '../common/layout.js';
import { PhotoButtons } from '../common/PhotoButtons.js';
import { Caption, Txt } from '../common/Txt.js';

const WHOLE_DATE = /^(?<day>\d{1,2})[/.-](?<month>\d{1,2})[/.-](?<year>\d{4})$/;

function BirthDate({ birth, onChange, error }) {
  const { t } = useTranslation();
  const month = useRef(null);
  const year = useRef(null);

  function type(part, text, next) {
    const pasted = WHOLE_DATE.exec(compactText(text))?.groups;
    onChange(pasted ? { ...pasted } : { ...birth, [part]: text });
    if (text.length === 2 && birth[part].length < 2) next?.current.focus();
  }

  return (
    <Column gap={space.xs}>
      <Txt bold>{t('setup.dob')}</Txt>
      <Row top>
        <Field
          label={t('setup.day')}
          placeholder="14"
          value={birth.day}
          onChangeText={(text) => type('day', text, month)}
          inputMode="numeric"
          flex={2}
        />
        <Field
          ref={month}
          label={t('setup.month')}
          placeholder="03"
          value={birth.month}
          onChangeText={(text) => type('month', text, year)}
          inputMode="numeric"
          flex={2}
        />
        <Field
          ref={year}
          label={t('setup.year')}
          placeholder="1990"
          value={birth.year}
          onChangeText={(text) => type('year', text)}
          inputMode="numeric"
          flex={3}
        />
      </Row>
      <FieldError text={error} />
    </Column>
  );
}

export function AboutStep({ form, change, problems }) {
  const { t } = useTranslation();
  const { photoUrl } = useMe();
  const picker = usePhotoPicker('portrait', (newPhoto) => change({ newPhoto }));
  return (
    <>
      <Field
        label={t('setup.name')}
        hint={t('setup.nameHint')}
        value={form.name}
        onChangeText={(name) => change({ name })}
        error={problems.name}
        autoComplete="name"
        autoCapitalize="words"
      />
      <BirthDate birth={form.birth} onChange={(birth) => change({ birth })} error={problems.birth} />
      <Card>
        <Row gap={space.md}>
          <Avatar name={form.name} photoUrl={form.newPhoto?.uri ?? photoUrl} size={64} />
          <Column grow>
            <Txt bold>{t('setup.photo')}</Txt>
            <Caption>{t('setup.photoHint')}</Caption>
          </Column>
        </Row>
        <PhotoButtons picker={picker} />
      </Card>
    </>
  );
}
