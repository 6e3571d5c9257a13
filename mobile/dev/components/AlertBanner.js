import { useStore } from "zustand";
import { dismissAlert, openAlert } from "../fakes/notifier";
import { systemStore } from "../fakes/systemStore";

/** The operating system's banner for the latest delivered alert. */
export default function AlertBanner() {
  const alert = useStore(systemStore, (state) => state.deliveredAlerts.at(-1));
  if (!alert) return null;

  return (
    <div className="alert-banner">
      <button data-testid="alert-banner" onClick={() => openAlert(alert)}>
        <strong>{alert.title}</strong> {alert.body}
      </button>
      <button aria-label="Dismiss alert" onClick={() => dismissAlert(alert)}>
        ×
      </button>
    </div>
  );
}
