import { skillById } from '../../rules/skills.js';

const WHEN = { timeZone: 'Asia/Kolkata', day: 'numeric', month: 'long', hour: 'numeric', minute: '2-digit' };
const DATE_FORMATS = {
  en: new Intl.DateTimeFormat('en-IN', WHEN),
  hi: new Intl.DateTimeFormat('hi-IN', { ...WHEN, dayPeriod: 'long' }),
};

// A narrow space would turn an English SMS into a Unicode one, at twice the length.
const jobLine = ({ skillId, startAt }, language) =>
  `${skillById(skillId).names[language]}, ${DATE_FORMATS[language].format(new Date(startAt)).replace(/\s/g, ' ')}`;

const TEXTS = {
  code: {
    en: ({ code }) => `${code} is your Kaampaas code. It works for five minutes. Never tell it to anyone.`,
    hi: ({ code }) => `${code} आपका कामपास कोड है। इसे किसी को न बताएँ।`,
  },
  job_awarded: {
    en: (job) => `Kaampaas: you got the job (${jobLine(job, 'en')}). Open the app for the address.`,
    hi: (job) => `कामपास: काम आपको मिल गया (${jobLine(job, 'hi')})। पता ऐप में देखें।`,
  },
  job_cancelled: {
    en: (job) => `Kaampaas: the customer cancelled your job (${jobLine(job, 'en')}). Do not travel.`,
    hi: (job) => `कामपास: ग्राहक ने काम रद्द कर दिया (${jobLine(job, 'hi')})। वहाँ न जाएँ।`,
  },
};

export const hasSmsText = (type) => type in TEXTS;

export const smsText = (type, language, params) => TEXTS[type][language](params);
