import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isActive } from '../../../rules/jobSteps.js';
import { TEXT_LENGTH, TICKET_CATEGORIES } from '../../../rules/messages.js';
import { textLength } from '../../../rules/typedInput.js';
import { Button } from '../../components/common/Button.js';
import { ChipChoice } from '../../components/common/Chip.js';
import { Field } from '../../components/common/Field.js';
import { Column } from '../../components/common/layout.js';
import { FailureNotice } from '../../components/common/Notice.js';
import { Body, Footer, Page } from '../../components/common/Page.js';
import { Txt } from '../../components/common/Txt.js';
import { CallSupport } from '../../components/help/CallSupport.js';
import { CATEGORY_ICONS } from '../../components/help/TicketStatus.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useRecentJobs } from '../../hooks/useJobs.js';
import { useTicketOpening } from '../../hooks/useMessages.js';
import { shortDateText, timeText } from '../../utils/dates.js';
import { skillName } from '../../utils/figures.js';

export function NewTicket({ navigation, route }) {
  const { t } = useTranslation();
  const given = route.params ?? {};
  const [category, setCategory] = useState(given.category ?? 'payment');
  const [jobId, setJobId] = useState(given.jobId);
  const [text, setText] = useDraft(`ticket ${given.jobId}`, '');
  const [wasTried, setWasTried] = useState(false);
  const jobs = useRecentJobs(given.jobId);
  const opening = useTicketOpening({
    onDone(ticket) {
      navigation.replace('Ticket', { ticketId: ticket.id });
      setText(undefined);
    },
  });

  const categories = TICKET_CATEGORIES.map((value) => ({
    value,
    label: t(`help.category.${value}`),
    icon: { name: CATEGORY_ICONS[value] },
  }));
  const jobChoices = jobs.map(({ id, skillId, startAt }) => ({
    value: id,
    label: `${skillName(skillId)} · ${shortDateText(startAt)}, ${timeText(startAt)}`,
  }));
  const isUrgent = category === 'safety' || jobs.some((job) => job.id === jobId && isActive(job));
  const isBlank = text.trim() === '';

  function send() {
    setWasTried(true);
    if (!isBlank && textLength(text) <= TEXT_LENGTH.ticket) opening.run({ category, jobId, text });
  }

  return (
    <Page title={t('help.newTicket')}>
      <Body>
        <Column>
          <Txt bold>{t('help.about')}</Txt>
          <ChipChoice options={categories} value={category} onChange={setCategory} />
        </Column>
        {isUrgent && <CallSupport />}
        <Field
          label={t('help.whatHappened')}
          hint={t('help.anyLanguage')}
          error={wasTried && isBlank && t('help.writeSomething')}
          multiline
          limit={TEXT_LENGTH.ticket}
          value={text}
          onChangeText={setText}
        />
        {jobs.length > 0 && (
          <Column>
            <Txt bold>{t('help.whichJob')}</Txt>
            <ChipChoice
              scrolls
              options={[{ label: t('help.noJob') }, ...jobChoices]}
              value={jobId}
              onChange={setJobId}
            />
          </Column>
        )}
      </Body>
      <Footer>
        <FailureNotice of={opening} />
        <Button label={t('help.send')} onward busy={opening.busy} onPress={send} />
      </Footer>
    </Page>
  );
}
