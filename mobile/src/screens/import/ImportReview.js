import Button from "../../components/common/Button";
import IconButton from "../../components/common/IconButton";
import Notice from "../../components/common/Notice";
import ScrollScreen from "../../components/common/ScrollScreen";
import TitleBar from "../../components/common/TitleBar";
import { useDiscardConfirmation } from "../../components/common/useDiscardConfirmation";
import { useFormExit } from "../../components/common/useFormExit";
import { DEFAULT_CHOICES, getAnswer } from "../../import/choices";
import { t } from "../../locales/i18n";
import CategoriesSection from "./CategoriesSection";
import ColumnsSection from "./ColumnsSection";
import ImportQuestion from "./ImportQuestion";
import ImportSummary from "./ImportSummary";
import NamesSection from "./NamesSection";
import RecordsSection from "./RecordsSection";
import SheetsSection from "./SheetsSection";
import SkippedRowsSection from "./SkippedRowsSection";
import { useImportPlan } from "./useImportPlan";

/** `onChange` receives the members of `choices` to replace. */
export default function ImportReview({ spreadsheet, choices, onChange, onImport, onChooseFile }) {
  const { layouts, plan } = useImportPlan(spreadsheet, choices);
  const { items, questions, exceededLimit } = plan;
  const openQuestionCount = questions.filter(
    (question) => getAnswer(question, choices) === undefined,
  ).length;
  const choiceProps = { choices, onChange };
  const hasChanges = choices !== DEFAULT_CHOICES;
  const confirmDiscard = useDiscardConfirmation();
  useFormExit(hasChanges);

  async function changeFile() {
    if (!hasChanges || (await confirmDiscard())) onChooseFile();
  }

  const footer =
    items.length === 0 ? (
      <Button label={t("importing.review.chooseAnother")} onPress={changeFile} />
    ) : (
      <Button
        label={
          openQuestionCount > 0
            ? t("importing.review.answerFirst", { count: openQuestionCount })
            : t("importing.review.import", { count: items.length })
        }
        disabled={openQuestionCount > 0 || exceededLimit !== null}
        onPress={() => onImport(items)}
      />
    );

  return (
    <ScrollScreen
      titleBar={
        <TitleBar
          leading="back"
          title={t("importing.review.title")}
          subtitle={spreadsheet.fileName}
        >
          <IconButton
            icon="folder-open-outline"
            label={t("importing.review.changeFile")}
            onPress={changeFile}
          />
        </TitleBar>
      }
      footer={footer}
    >
      <ImportSummary plan={plan} />
      {exceededLimit && (
        <Notice tone="error" message={t(`importing.limit.${exceededLimit.type}`, exceededLimit)} />
      )}
      {questions.map((question) => (
        <ImportQuestion
          key={`${question.type}${question.layoutIndex}`}
          question={question}
          layouts={layouts}
          {...choiceProps}
        />
      ))}
      {plan.warnings.map((warning) => (
        <Notice key={warning.type} message={t(`importing.warning.${warning.type}`, warning)} />
      ))}
      <SkippedRowsSection skippedRows={plan.skippedRows} />
      <RecordsSection items={items} />
      <NamesSection collection="units" summaries={plan.units} {...choiceProps} />
      <NamesSection collection="contractors" summaries={plan.contractors} {...choiceProps} />
      <CategoriesSection categories={plan.categories} {...choiceProps} />
      <SheetsSection sheetNames={plan.sheetNames} {...choiceProps} />
      <ColumnsSection layouts={layouts} {...choiceProps} />
    </ScrollScreen>
  );
}
