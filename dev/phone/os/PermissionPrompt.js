import { Glyph } from './Glyph.js';
import { SystemDialog } from './SystemDialog.js';

const YES_OR_NO = { granted: 'Allow', denied: "Don't allow" };

const PROMPTS = {
  locationPermission: {
    icon: 'location-outline',
    question: "Allow Kaampaas to use this phone's location?",
    answers: { granted: 'While using the app', approximate: 'Approximate only', denied: YES_OR_NO.denied },
  },
  backgroundPermission: {
    icon: 'navigate-outline',
    question: 'Allow Kaampaas to use your location in the background?',
    answers: { granted: 'Allow all the time', denied: 'Only while using the app' },
  },
  notificationPermission: {
    icon: 'notifications-outline',
    question: 'Allow Kaampaas to send you notifications?',
    answers: YES_OR_NO,
  },
  cameraPermission: {
    icon: 'camera-outline',
    question: 'Allow Kaampaas to take pictures?',
    answers: YES_OR_NO,
  },
};

export function PermissionPrompt({ permission, onClose }) {
  const { icon, question, answers } = PROMPTS[permission];
  return (
    <SystemDialog label="Permission" shape="alert" onClose={onClose}>
      <Glyph name={icon} size={28} />
      <h2>{question}</h2>
      {Object.entries(answers).map(([answer, label]) => (
        <button key={answer} className="os-button" onClick={() => onClose(answer)}>
          {label}
        </button>
      ))}
    </SystemDialog>
  );
}
