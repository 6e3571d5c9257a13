import { compact, isEqual, uniqWith } from "es-toolkit";
import { useState } from "react";
import Chip from "../../components/common/Chip";
import { useAppStore } from "../../context/StoreContext";
import { t } from "../../locales/i18n";
import { selectUnits } from "../../store/selectors";
import NewUnitSheet from "./NewUnitSheet";
import QuestionCard from "./QuestionCard";

function createNameOption({ name, address }) {
  return { value: { source: "name", name, address }, label: name };
}

function listOptions({ nameSources, hasRowAbove, hasOtherRows }, units, answer) {
  const options = compact([
    ...nameSources.map(({ source, names }) => ({
      value: { source },
      label: t(`importing.question.unit.${source}`, {
        count: names.length,
        names: names.join(", "),
      }),
    })),
    hasRowAbove && { value: { source: "rowAbove" }, label: t("importing.question.unit.rowAbove") },
    ...units.map(createNameOption),
    answer?.source === "name" && createNameOption(answer),
    hasOtherRows && { value: { source: "none" }, label: t("importing.question.unit.none") },
  ]);
  return uniqWith(options, isEqual);
}

export default function UnitQuestion({ question, answer, onAnswer }) {
  const units = useAppStore(selectUnits);
  const [isNaming, setIsNaming] = useState(false);
  const { rowCount, rowNumber, hasOtherRows } = question;

  function addUnit(name) {
    onAnswer(createNameOption({ name, address: null }).value);
    setIsNaming(false);
  }

  return (
    <>
      <QuestionCard
        title={t("importing.question.unit.title", { count: rowCount })}
        hint={
          hasOtherRows
            ? t("importing.question.unit.someRowsHint", { count: rowCount, rowNumber })
            : t("importing.question.unit.allRowsHint")
        }
        options={listOptions(question, units, answer)}
        answer={answer}
        onAnswer={onAnswer}
      >
        <Chip icon="add" label={t("importing.newUnit.title")} onPress={() => setIsNaming(true)} />
      </QuestionCard>
      {isNaming && <NewUnitSheet onSubmit={addUnit} onClose={() => setIsNaming(false)} />}
    </>
  );
}
