import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice.js';
import { Body, Page } from '../../components/common/Page.js';
import { ExplainerPoints } from '../../components/help/ExplainerPoints.js';

export function DataNotice() {
  const { t } = useTranslation();
  return (
    <Page title={t('dataNotice.title')}>
      <Body>
        <Notice tone="money" icon="lock-closed" text={t('dataNotice.promise')} />
        <ExplainerPoints topic="data" />
      </Body>
    </Page>
  );
}
