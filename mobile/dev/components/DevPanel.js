import { useStore } from "zustand";
import AccountSection from "./AccountSection";
import PhoneSection from "./PhoneSection";

const formatTime = (time) =>
  new Date(time).toLocaleString([], { dateStyle: "medium", timeStyle: "short" });

export default function DevPanel({ controls }) {
  const { scheduledAlerts, systemRequests } = useStore(controls.systemStore);
  const lastRequest = systemRequests.at(-1);

  return (
    <aside className="dev-panel">
      <h1>Dev panel</h1>
      <AccountSection controls={controls} />
      <PhoneSection controls={controls} />

      <section>
        <h2>Last request to another app</h2>
        <p>{lastRequest ? Object.values(lastRequest).join(" · ") : "None"}</p>
      </section>

      <section>
        <h2>Scheduled alerts</h2>
        {scheduledAlerts.length === 0 && <p>None</p>}
        {scheduledAlerts.map((alert) => (
          <div key={alert.id} className="panel-row">
            <p>
              {alert.title}
              <small>{formatTime(alert.time)}</small>
            </p>
            <button
              title="Move the clock to this alert"
              onClick={() => controls.setClock(alert.time)}
            >
              Deliver
            </button>
            <button onClick={() => controls.openAlert(alert)}>Open</button>
          </div>
        ))}
      </section>
    </aside>
  );
}
