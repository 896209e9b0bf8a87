import { indianParts } from '../../rules/indianTime.js';
import { skillById } from '../../rules/skills.js';

function jobLine({ skillId, startAt }, language) {
  const { day, month, hour, minute } = indianParts(startAt);
  const time = `${hour % 12 || 12}:${String(minute).padStart(2, '0')} ${hour < 12 ? 'AM' : 'PM'}`;
  return `${skillById(skillId).names[language]}, ${day}/${month} ${time}`;
}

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
