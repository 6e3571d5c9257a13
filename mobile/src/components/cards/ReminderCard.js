import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "../../locales/i18n";
import { TEMPLATE_ICONS } from "../../styles/icons";
import Button from "../common/Button";
import ListRow from "../common/ListRow";
import Surface from "../common/Surface";
import SyncBadge from "../common/SyncBadge";
import DueBadge from "./DueBadge";

const STATE_TONES = { overdue: "error", today: "warning", upcoming: "brand", paused: "neutral" };

/** Each of `actions` (open, complete, snooze, resume, edit) is called with `reminder`. */
function ReminderCard({ reminder, state, today, unitName, actions, hasButtons = true }) {
  const { title, template, intervalUnit, intervalCount, nextDue, syncState } = reminder;
  const interval = t(`reminders.interval.${intervalUnit}`, { count: intervalCount });
  const subject = [title, unitName].filter(Boolean).join(", ");

  function renderButton(action, buttonProps) {
    const label = t(`reminders.action.${action}`);
    return (
      <Button
        label={label}
        aria-label={`${label}: ${subject}`}
        variant="secondary"
        isCompact
        onPress={() => actions[action](reminder)}
        style={styles.button}
        {...buttonProps}
      />
    );
  }

  return (
    <Surface>
      <ListRow
        icon={TEMPLATE_ICONS[template]}
        tone={STATE_TONES[state]}
        title={title}
        subtitle={t(unitName ? "reminders.unitEvery" : "reminders.every", { unitName, interval })}
        onPress={() => actions.open(reminder)}
        trailing={
          <View style={styles.badges}>
            <DueBadge state={state} nextDue={nextDue} today={today} tone={STATE_TONES[state]} />
            {syncState === "failed" && <SyncBadge syncState={syncState} />}
          </View>
        }
      />
      {hasButtons && (
        <View style={styles.buttons}>
          {state === "paused" ? (
            renderButton("resume", { icon: "play-outline", style: styles.mainButton })
          ) : (
            <>
              {renderButton("complete", {
                icon: "checkmark",
                variant: state === "upcoming" ? "secondary" : "primary",
                style: styles.mainButton,
              })}
              {renderButton("snooze")}
            </>
          )}
          {renderButton("edit")}
        </View>
      )}
    </Surface>
  );
}

export default memo(ReminderCard);

const styles = StyleSheet.create({
  badges: { alignItems: "flex-end", gap: 4 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  // The main button takes nearly all spare width; a button that wraps fills its own row.
  mainButton: { flexGrow: 20 },
  button: { flexGrow: 1 },
});
