import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button.js';
import { Sheet } from '../../components/common/Sheet.js';
import { ExplainerPoints } from '../../components/help/ExplainerPoints.js';

export function Explainer({ navigation, route }) {
  const { t } = useTranslation();
  const { topic } = route.params;
  return (
    <Sheet
      title={t(`explainers.${topic}.title`)}
      footer={<Button label={t('common.gotIt')} onPress={navigation.goBack} />}
    >
      <ExplainerPoints topic={topic} />
    </Sheet>
  );
}
