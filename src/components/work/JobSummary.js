import { useTranslation } from 'react-i18next';
import { bookedEnd } from '../../../rules/pay.js';
import { useToday } from '../../hooks/useNow.js';
import { dayText, timeSpanText } from '../../utils/dates.js';
import { rateText } from '../../utils/figures.js';
import { Card } from '../common/Card.js';
import { Pill } from '../common/Pill.js';
import { JobHeading } from '../jobs/JobCard.js';

export function JobSummary({ job }) {
  useTranslation();
  const day = dayText(job.startAt, useToday());
  return (
    <Card>
      <JobHeading skillId={job.skillId} detail={`${day}, ${timeSpanText(job.startAt, bookedEnd(job))}`}>
        <Pill tone="price" large label={rateText(job.rate)} />
      </JobHeading>
    </Card>
  );
}
