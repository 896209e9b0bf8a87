import { useTranslation } from 'react-i18next';
import { ID_TYPES, keepLast4 } from '../../../rules/identity.js';
import { usePhotoPicker } from '../../hooks/usePhotoPicker.js';
import { RowsCard } from '../common/Card.js';
import { Field } from '../common/Field.js';
import { Notice } from '../common/Notice.js';
import { PhotoButtons } from '../common/PhotoButtons.js';
import { Placeholder } from '../common/Placeholder.js';
import { ChoiceRow } from '../common/rows.js';
import { CoverBars, USUAL_COVER } from './CoverBars.js';

export function IdStep({ form: { idType, idLast4 }, change, problems }) {
  const { t } = useTranslation();
  return (
    <>
      <RowsCard>
        {ID_TYPES.map((type) => (
          <ChoiceRow
            key={type}
            icon={type === 'pan' ? 'card-outline' : 'finger-print'}
            title={t(`kyc.idType.${type}`)}
            selected={type === idType}
            onPress={() => change({ idType: type })}
          />
        ))}
      </RowsCard>
      <Field
        label={t(`kyc.last4.${idType}`)}
        prefix={idType === 'pan' ? '••••••' : '•••• ••••'}
        value={idLast4}
        onChangeText={(text) => change({ idLast4: keepLast4(text) })}
        error={problems.idLast4}
        inputMode={idType === 'pan' ? 'text' : 'numeric'}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Notice tone="money" icon="lock-closed" text={t('kyc.onlyLast4')} />
    </>
  );
}

export function CardStep({ form: { idType }, card, setCard }) {
  const { t } = useTranslation();
  const picker = usePhotoPicker(idType, (photo) => setCard({ photo, cover: USUAL_COVER[idType] }));
  return (
    <>
      {card ? (
        <>
          <CoverBars
            photo={card.photo}
            bars={card.cover}
            onChange={(update) => setCard((held) => ({ ...held, cover: update(held.cover) }))}
          />
          <Notice tone="link" icon="move" text={t('kyc.coverHint')} />
        </>
      ) : (
        <Placeholder icon="id-card-outline" title={t(`kyc.idType.${idType}`)} text={t('kyc.cardTip')} />
      )}
      <PhotoButtons picker={picker} />
    </>
  );
}
