import { phone } from '../phoneState.js';
import { openNotification } from '../services/notifications.js';
import { Glyph } from './Glyph.js';
import { NoticeCard } from './NoticeCard.js';
import { usePhoneTime } from './usePhoneTime.js';

export function LockScreen({ service, shade }) {
  return (
    <div role="dialog" aria-label="Lock screen" className="os-lock">
      <Glyph name="lock-closed" />
      <h2>{usePhoneTime()}</h2>
      <div className="os-shade">
        {shade.map((notification) => (
          <NoticeCard
            key={notification.id}
            title={notification.title}
            body={notification.body}
            onOpen={() => openNotification(notification)}
          />
        ))}
        {service && <NoticeCard title={service.title} body={service.body} />}
      </div>
      <button className="os-button" onClick={() => phone.set({ locked: false })}>
        Unlock
      </button>
    </div>
  );
}
