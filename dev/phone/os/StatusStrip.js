import { Glyph } from './Glyph.js';
import { usePhoneTime } from './usePhoneTime.js';

function Indicator({ icon, label, testId }) {
  return (
    <span role="img" aria-label={label} title={label} data-testid={testId} className="os-indicator">
      <Glyph name={icon} size={12} />
    </span>
  );
}

export function StatusStrip({ service, tracking, batterySaver }) {
  return (
    <div className="os os-status">
      <span>
        {usePhoneTime()}
        {service && (
          <Indicator
            icon={service.reason === 'job' ? 'briefcase' : 'radio'}
            label={`Foreground service: ${service.title}`}
            testId="phone-service"
          />
        )}
      </span>
      <span>
        {tracking && <Indicator icon="navigate" label="GPS in use" testId="phone-tracking" />}
        <Glyph name="cellular" size={14} />
        <Glyph name={batterySaver ? 'battery-half' : 'battery-full'} />
      </span>
    </div>
  );
}
