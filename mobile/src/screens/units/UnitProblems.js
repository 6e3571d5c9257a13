import { useNavigation } from "@react-navigation/native";
import RepeatProblemCard from "../../components/cards/RepeatProblemCard";
import AppText from "../../components/common/AppText";
import Button from "../../components/common/Button";
import SectionHeading from "../../components/common/SectionHeading";
import Surface from "../../components/common/Surface";
import { useAppStore } from "../../context/StoreContext";
import { findRepeatProblems } from "../../domain/repeatProblems";
import { t } from "../../locales/i18n";

export default function UnitProblems({ unit, records }) {
  const navigation = useNavigation();
  const today = useAppStore((state) => state.today);
  const problems = findRepeatProblems(records, today);
  const hasNotes = unit.problemNotes !== "";

  return (
    <>
      <SectionHeading title={t("unitProblems.notesTitle")} />
      <Surface>
        <AppText selectable={hasNotes} color={hasNotes ? "textPrimary" : "textSecondary"}>
          {hasNotes ? unit.problemNotes : t("unitProblems.noNotes")}
        </AppText>
        <Button
          label={t(hasNotes ? "unitProblems.editNotes" : "unitProblems.addNotes")}
          icon="create-outline"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate("UnitForm", { unitId: unit.id, focusesNotes: true })}
        />
      </Surface>
      <SectionHeading title={t("unitProblems.repeatTitle")} />
      {problems.length === 0 && (
        <Surface>
          <AppText color="textSecondary">{t("unitProblems.noRepeats")}</AppText>
        </Surface>
      )}
      {problems.map((problem) => (
        <RepeatProblemCard
          key={problem.category}
          problem={problem}
          onPressRecord={(record) => navigation.navigate("RecordDetail", { recordId: record.id })}
        />
      ))}
    </>
  );
}
