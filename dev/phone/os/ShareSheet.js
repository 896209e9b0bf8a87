import { SystemDialog } from './SystemDialog.js';

export function ShareSheet({ message, onClose }) {
  return (
    <SystemDialog label="Share" shape="sheet" onClose={onClose}>
      <h2>Sharing text</h2>
      <p className="os-quote">{message}</p>
      <button className="os-button" onClick={() => navigator.clipboard.writeText(message).then(onClose)}>
        Copy
      </button>
      <button className="os-button" onClick={() => onClose()}>
        Back to Kaampaas
      </button>
    </SystemDialog>
  );
}
