import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "../../locales/i18n";
import { TEMPLATE_ICONS } from "../../styles/icons";
import { sizes } from "../../styles/tokens";
import Button from "../common/Button";
import Surface from "../common/Surface";
import SyncBadge from "../common/SyncBadge";
import CardRow from "./CardRow";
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
      <CardRow
        icon={TEMPLATE_ICONS[template]}
        tone={STATE_TONES[state]}
        title={title}
        titleTrailing={
          <DueBadge state={state} nextDue={nextDue} today={today} tone={STATE_TONES[state]} />
        }
        subtitle={t(unitName ? "reminders.unitEvery" : "reminders.every", { unitName, interval })}
        onPress={() => actions.open(reminder)}
      >
        {syncState === "failed" && <SyncBadge syncState={syncState} />}
      </CardRow>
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
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  // The small padding fits three buttons in one row at 320 points; wider screens add to it.
  mainButton: { flexGrow: 3, paddingHorizontal: 6 },
  button: { flexGrow: 1, minWidth: sizes.touchTarget, paddingHorizontal: 6 },
});
