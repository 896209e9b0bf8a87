import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice.js';
import { Page } from '../../components/common/Page.js';
import { PagedList } from '../../components/common/PagedList.js';
import { NoJobs } from '../../components/find/NoJobs.js';
import { Openings } from '../../components/find/Openings.js';
import { offerRows } from '../../components/find/SwipeToDismiss.js';
import { useListHold } from '../../hooks/useListHold.js';
import { useJobOverview, useMatchedJobs } from '../../hooks/useMatching.js';
import { useSteadyJobs } from '../../hooks/useSteadyJobs.js';

const renderOffer = offerRows(true);

export function Suggestions({ navigation }) {
  const { t } = useTranslation();
  const overview = useJobOverview();
  const source = useMatchedJobs({ sort: 'best' });
  const { isSteady, handlers, showTop } = useListHold();
  const { jobs } = useSteadyJobs(source.rows, { isSteady });
  const explain = {
    label: t('explainers.suggestions.title'),
    onPress: () => navigation.navigate('Explainer', { topic: 'suggestions' }),
  };

  return (
    <Page title={t('home.suggested')} source={source}>
      <PagedList
        source={source}
        rows={jobs}
        renderItem={renderOffer}
        header={<Notice tone="link" icon="sparkles" text={t('home.bestFirst')} action={explain} />}
        empty={<NoJobs overview={overview} />}
        footer={<Openings openings={overview?.openings} onApplied={showTop} />}
        {...handlers}
      />
    </Page>
  );
}
