import { Glyph } from './Glyph.js';
import { SystemDialog } from './SystemDialog.js';

export function Dialler({ number, onClose }) {
  return (
    <SystemDialog label="Dialler" shape="sheet" onClose={onClose}>
      <div className="os-call">
        <span>
          <Glyph name="call" size={28} />
        </span>
        <h2>{number}</h2>
        <p>A phone opens its dialler with this number.</p>
      </div>
      <button className="os-button" onClick={() => onClose()}>
        Back to Kaampaas
      </button>
    </SystemDialog>
  );
}
