import { useSyncExternalStore } from 'react';
import { pointAt } from '../../rules/geo.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, toMs } from '../../rules/indianTime.js';
import { phone } from '../phone/phoneState.js';
import { TOWN_CENTRE } from '../town/people.js';
import { Amount, Buttons, Panel, Pick, Tick } from './controls.js';
import './desk.css';
import { standAt } from './walking.js';

const INDIAN_TIME = new Intl.DateTimeFormat('en-IN', {
  timeZone: 'Asia/Kolkata',
  dateStyle: 'medium',
  timeStyle: 'short',
});
const ASKABLE = { granted: 'Allowed', denied: 'Denied', undetermined: 'Not asked yet' };
const PERMISSIONS = {
  locationPermission: ['Location', { ...ASKABLE, approximate: 'Approximate', off: 'Switched off' }],
  backgroundPermission: ['In the background', ASKABLE],
  notificationPermission: ['Notifications', ASKABLE],
  cameraPermission: ['Camera', ASKABLE],
};

function Logins({ logins }) {
  return (
    <Panel title="Test logins" note="any other number joins as new">
      {logins.map(({ phone: number, name, about }) => (
        <div key={number} className="desk-row desk-login">
          <button title="Copy" onClick={() => navigator.clipboard.writeText(number)}>
            {number}
          </button>
          <span>
            <b>{name}</b>, {about}
          </span>
        </div>
      ))}
    </Panel>
  );
}

function TheJob({ desk, job, walksByItself }) {
  const asCustomer = (action) => () => desk.ask('asCustomer', { action });
  return (
    <Panel title="The job in hand" note={job ? `start code ${job.startCode}` : 'win a job first'}>
      <Buttons
        disabled={!job}
        actions={{ 'Travel the route': desk.travelToJob, 'Customer cancels': asCustomer('cancel') }}
      />
      <Amount
        label="Stand"
        unit="m from the job"
        initial="500"
        disabled={!job}
        onSubmit={(meters) => standAt(pointAt(job, meters / 1000, 225))}
      />
      <Buttons
        disabled={!job}
        actions={{ 'Customer confirms arrival': asCustomer('arrival'), 'Starts it': asCustomer('start') }}
      />
      <Tick
        label="Travel by itself after setting out"
        checked={walksByItself}
        onChange={(on) => phone.set({ walksByItself: on })}
      />
    </Panel>
  );
}

function Clock({ desk, now, hasJob }) {
  const to = (timeIn) => () => desk.moveClock(timeIn);
  const by = (ms) => to((town) => toMs(town.now) + ms);
  return (
    <Panel title="Clock" note={INDIAN_TIME.format(new Date(now))}>
      <Buttons
        actions={{
          '+20 min': by(20 * MINUTE_MS),
          '+1 h': by(HOUR_MS),
          '+1 day': by(DAY_MS),
          'Real time': to(Date.now),
        }}
      />
      <Buttons
        disabled={!hasJob}
        actions={{
          "To the job's start": to(({ job }) => job.startAt),
          'To its end': to(({ job }) => toMs(job.actualStart ?? job.startAt) + job.hours * HOUR_MS),
        }}
      />
    </Panel>
  );
}

function Town({ desk, town: { worker, paused, rivalWins, bankMode } }) {
  const decide = (status) => () => desk.ask('decideKyc', { status });
  return (
    <Panel title="The town">
      <Amount
        label="Post a job"
        unit="km away"
        initial="3"
        disabled={!worker || worker.isNew}
        onSubmit={(km) => desk.ask('postJob', { km })}
      />
      <Buttons
        disabled={worker?.kycStatus !== 'pending'}
        actions={{ 'Verify KYC': decide('verified'), 'Reject KYC': decide('rejected') }}
      />
      <Pick
        label="The bank"
        value={bankMode}
        options={{ pay: 'Pays', refuse: 'Refuses', silent: 'Stays silent' }}
        onChange={(mode) => desk.put('bank', { mode })}
      />
      <Tick
        label="A rival wins every bid"
        checked={rivalWins}
        onChange={(on) => desk.ask('setRivalWins', { on })}
      />
      <Tick
        label="Pause customers and staff"
        checked={paused}
        onChange={(on) => desk.ask('setPaused', { on })}
      />
    </Panel>
  );
}

export function Desk({ desk }) {
  const { town, problem } = useSyncExternalStore(desk.subscribe, desk.get);
  const handset = useSyncExternalStore(phone.subscribe, phone.get);
  if (!town) return <p className="desk-problem">Waiting for the dev server…</p>;
  return (
    <div className="desk-panels">
      <h2>Dev desk</h2>
      {problem && (
        <p className="desk-problem" role="alert">
          {problem}
        </p>
      )}
      <Logins logins={town.logins} />
      <TheJob desk={desk} job={town.job} walksByItself={handset.walksByItself} />
      <Clock desk={desk} now={town.now} hasJob={Boolean(town.job)} />
      <Town desk={desk} town={town} />
      <Panel title="The phone">
        <Tick
          label="Cut the network"
          checked={town.networkCut}
          onChange={(cut) => desk.put('network', { cut })}
        />
        {Object.entries(PERMISSIONS).map(([name, [label, options]]) => (
          <Pick
            key={name}
            label={label}
            value={handset[name]}
            options={options}
            onChange={(status) => phone.set({ [name]: status })}
          />
        ))}
        <Buttons actions={{ 'Carry it home': () => standAt(TOWN_CENTRE) }} />
      </Panel>
    </div>
  );
}
