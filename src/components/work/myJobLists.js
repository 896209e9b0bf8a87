import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { roundedKm } from '../../../rules/geo.js';
import { DAY_MS, toMs } from '../../../rules/indianTime.js';
import { payInPaise } from '../../../rules/pay.js';
import { formatPaise } from '../../../rules/rupees.js';
import { useMyJobs } from '../../hooks/useJobs.js';
import { useBids } from '../../hooks/useMatching.js';
import { placeOf, useMe } from '../../hooks/useMe.js';
import { useToday } from '../../hooks/useNow.js';
import { useLeaveTimes } from '../../hooks/useTrip.js';
import { dayText, startsDay } from '../../utils/dates.js';
import { sumOf } from '../../utils/sums.js';
import { FigureStrip, Hero, HeroAmount } from '../common/Hero.js';
import { Motion } from '../common/Motion.js';
import { DayHeading, PagedList } from '../common/PagedList.js';
import { Placeholder } from '../common/Placeholder.js';
import { BidCard, WonJobCard } from './myJobCards.js';

const EMPTY_ICONS = {
  upcoming: 'calendar-outline',
  active: 'timer-outline',
  bids: 'pricetag-outline',
  history: 'receipt-outline',
};
const NO_JOBS = [];

function NothingHere({ tab }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = { label: t('myJobs.find'), onPress: () => navigation.navigate('Home') };
  return (
    <Placeholder
      icon={EMPTY_ICONS[tab]}
      title={t(`myJobs.${tab}.empty`)}
      text={t(`myJobs.${tab}.emptyText`)}
      action={action}
    />
  );
}

function WeekAhead({ source }) {
  const { t } = useTranslation();
  const weekEnds = useToday() + 8 * DAY_MS;
  const booked = source.rows.filter((job) => toMs(job.startAt) < weekEnds);
  useEffect(() => {
    if (booked.length === source.rows.length && !source.error) source.loadMore();
  });
  const waiting = useBids().rows.filter((bid) => bid.status === 'pending');
  return (
    <Hero>
      <HeroAmount
        label={t('myJobs.booked')}
        amount={formatPaise(sumOf(booked, (job) => payInPaise(job.rate, job.hours)))}
      />
      <FigureStrip
        figures={[
          { label: t('common.jobs'), value: booked.length },
          { label: t('common.hours'), value: sumOf(booked, (job) => job.hours) },
          { label: t('myJobs.bidsWaiting'), value: waiting.length },
        ]}
      />
    </Hero>
  );
}

export function WonJobList({ tab }) {
  const source = useMyJobs(tab);
  const today = useToday();
  const isUpcoming = tab === 'upcoming';
  const leaveTimes = useLeaveTimes(isUpcoming ? source.rows : NO_JOBS);
  const here = placeOf(useMe());
  const dayOf = (job) => job.endedAt ?? job.startAt;
  return (
    <PagedList
      source={source}
      header={isUpcoming && source.rows.length > 0 && <WeekAhead source={source} />}
      empty={<NothingHere tab={tab} />}
      renderItem={({ item, index }) => (
        <Motion order={index}>
          {startsDay(source.rows, index, dayOf) && <DayHeading text={dayText(dayOf(item), today)} />}
          <WonJobCard
            job={item}
            leaveBy={leaveTimes[index]}
            km={isUpcoming ? roundedKm(here, item) : undefined}
          />
        </Motion>
      )}
    />
  );
}

function renderBid({ item, index }) {
  return (
    <Motion order={index}>
      <BidCard bid={item} />
    </Motion>
  );
}

export function BidList() {
  return <PagedList source={useBids()} empty={<NothingHere tab="bids" />} renderItem={renderBid} />;
}
