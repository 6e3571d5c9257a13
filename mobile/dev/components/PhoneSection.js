import { lightFormat } from "date-fns/lightFormat";
import { capitalize } from "es-toolkit";
import { useStore } from "zustand";
import { clock } from "../fakes/clock";

const PERMISSIONS = ["undetermined", "granted", "denied"];

export default function PhoneSection({ controls }) {
  const { isOnline, permissions } = useStore(controls.systemStore);

  return (
    <section>
      <h2>Phone</h2>
      <label className="panel-row">
        Network
        <input
          type="checkbox"
          checked={isOnline}
          onChange={({ target }) => controls.setOnline(target.checked)}
        />
      </label>
      {Object.entries(permissions).map(([name, permission]) => (
        <label key={name} className="panel-row">
          {capitalize(name)}
          <select
            value={permission}
            onChange={({ target }) => controls.setPermission(name, target.value)}
          >
            {PERMISSIONS.map((option) => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
      <label className="panel-row">
        Clock
        <input
          type="datetime-local"
          value={lightFormat(clock.now(), "yyyy-MM-dd'T'HH:mm")}
          onChange={({ target }) => target.value && controls.setClock(target.value)}
        />
      </label>
      <div className="panel-row">
        <button onClick={() => window.top.location.reload()}>Restart app</button>
        <button onClick={() => controls.setClock(Date.now())}>Reset clock</button>
      </div>
    </section>
  );
}
