/** Where a won job stands, as the worker sees it. It is the status, but for one finished and not yet confirmed. */
export const stageOf = (job) => (job.status === 'in_progress' && job.actualEnd ? 'waiting' : job.status);

export const STAGE_LOOKS = {
  awarded: { tone: 'link', icon: 'calendar' },
  en_route: { tone: 'money', icon: 'navigate' },
  arrived: { tone: 'money', icon: 'flag' },
  in_progress: { tone: 'money', icon: 'timer' },
  waiting: { tone: 'notice', icon: 'hourglass' },
  completed: { tone: 'money', icon: 'checkmark-circle' },
  cancelled: { tone: 'danger', icon: 'close-circle' },
};
