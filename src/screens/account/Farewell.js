import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button.js';
import { Body, Footer, Page } from '../../components/common/Page.js';
import { Placeholder } from '../../components/common/Placeholder.js';
import { TopBar } from '../../components/common/TopBar.js';
import { useRuntime } from '../../context/runtime.js';
import { dateText } from '../../utils/dates.js';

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

export function Farewell({ purgeAt }) {
  const { t } = useTranslation();
  const { session } = useRuntime();
  return (
    <PendingDeletion text={t('deletion.farewell', { date: dateText(purgeAt) })}>
      <Button label={t('common.done')} onPress={() => session.set({ purgeAt: null })} />
    </PendingDeletion>
  );
}
