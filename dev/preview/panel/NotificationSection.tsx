import type { LocalNotification } from '../../../app/src/services/deviceServices';
import type { NotificationStandIn } from '../../standIns/notifications';
import { Section } from './Section';

interface NotificationRowProps {
  caption: string;
  notification: LocalNotification;
  actionLabel: string;
  onAction: () => void;
}

function NotificationRow({
  caption,
  notification,
  actionLabel,
  onAction,
}: NotificationRowProps) {
  return (
    <div className="row">
      <div className="expanding">
        <p>
          <span className="secondary">{caption}:</span> {notification.title}
        </p>
        <p className="secondary">{notification.body}</p>
      </div>
      <button className="action" onClick={onAction}>
        {actionLabel}
      </button>
    </div>
  );
}

export function NotificationSection({
  notifications,
}: {
  notifications: NotificationStandIn;
}) {
  const latest = notifications.displayed.at(-1);
  const next = notifications.scheduled[0];

  function deliverNext() {
    // The app may have replaced its schedule since the last render.
    notifications.deliverUntil(notifications.scheduled[0]?.timestamp ?? 0);
  }

  return (
    <Section
      title="Alerts"
      accessory={
        <span className="secondary">
          {notifications.scheduled.length} scheduled
        </span>
      }
    >
      {latest && (
        <NotificationRow
          caption="Shown"
          notification={latest}
          actionLabel="Open"
          onAction={() => notifications.pressNotification(latest)}
        />
      )}
      {next ? (
        <NotificationRow
          caption="Next"
          notification={next}
          actionLabel="Deliver"
          onAction={deliverNext}
        />
      ) : (
        <p className="secondary">
          The app schedules reminders for each unpaid bill.
        </p>
      )}
    </Section>
  );
}
