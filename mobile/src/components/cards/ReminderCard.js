import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "../../locales/i18n";
import { TEMPLATE_ICONS } from "../../styles/icons";
import { sizes, spacing } from "../../styles/tokens";
import AppText from "../common/AppText";
import Button from "../common/Button";
import IconTile from "../common/IconTile";
import Surface from "../common/Surface";
import SyncBadge from "../common/SyncBadge";
import Touchable from "../common/Touchable";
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
      <Touchable onPress={() => actions.open(reminder)} style={styles.header}>
        <IconTile icon={TEMPLATE_ICONS[template]} tone={STATE_TONES[state]} />
        <View style={styles.titles}>
          <View style={styles.titleRow}>
            <AppText variant="rowTitle" numberOfLines={3} style={styles.title}>
              {title}
            </AppText>
            <DueBadge state={state} nextDue={nextDue} today={today} tone={STATE_TONES[state]} />
            {syncState === "failed" && <SyncBadge syncState={syncState} />}
          </View>
          <AppText variant="caption" color="textSecondary">
            {t(unitName ? "reminders.unitEvery" : "reminders.every", { unitName, interval })}
          </AppText>
        </View>
      </Touchable>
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
  header: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
  titles: { flex: 1, gap: 1 },
  titleRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 4 },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: "50%" },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  // The small padding fits three buttons in one row at 320 points; wider screens add to it.
  mainButton: { flexGrow: 3, paddingHorizontal: 6 },
  button: { flexGrow: 1, minWidth: sizes.touchTarget, paddingHorizontal: 6 },
});
