import { useTranslation } from 'react-i18next';
import { Body, Footer, Page } from '../common/Page.js';
import { Placeholder } from '../common/Placeholder.js';
import { TopBar } from '../common/TopBar.js';

export function PendingDeletion({ text, children }) {
  const { t } = useTranslation();
  return (
    <Page top={<TopBar title={t('common.appName')} />}>
      <Body contentStyle={{ justifyContent: 'center' }}>
        <Placeholder icon="hourglass-outline" title={t('deletion.pending')} text={text} />
      </Body>
      <Footer>{children}</Footer>
    </Page>
  );
}
