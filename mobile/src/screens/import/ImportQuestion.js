import { union } from "es-toolkit";
import { useFormat } from "../../context/useFormat";
import { getAnswer, setAnswer } from "../../import/choices";
import { t } from "../../locales/i18n";
import { getColumnName } from "./columnName";
import QuestionCard from "./QuestionCard";
import UnitQuestion from "./UnitQuestion";

function listKeywordOptions(type, values) {
  return values.map((value) => ({ value, label: t(`importing.question.${type}.${value}`) }));
}

/** Returns the options of a question and the values that its texts interpolate. */
function describeQuestion(question, { formatCents, formatFullDate }) {
  switch (question.type) {
    case "dateOrder":
      return {
        values: question,
        options: union([question.defaultAnswer], Object.keys(question.readings)).map((value) => ({
          value,
          label: formatFullDate(question.readings[value]),
        })),
      };
    case "expenseSign":
      return {
        values: { ...question, amount: formatCents(question.cents) },
        options: listKeywordOptions(question.type, ["negative", "positive"]),
      };
    case "sheetUnits":
      return { values: question, options: listKeywordOptions(question.type, ["same", "separate"]) };
    case "amountColumn":
      return {
        options: question.columns.map((column) => ({
          value: column.index,
          label: getColumnName(column),
        })),
      };
  }
}

export default function ImportQuestion({ question, layouts, choices, onChange }) {
  const format = useFormat();
  const answerProps = {
    answer: getAnswer(question, choices),
    onAnswer: (answer) => onChange(setAnswer(choices, layouts, question, answer)),
  };
  if (question.type === "unit") return <UnitQuestion question={question} {...answerProps} />;

  const { values, options } = describeQuestion(question, format);
  return (
    <QuestionCard
      title={t(`importing.question.${question.type}.title`, values)}
      hint={t(`importing.question.${question.type}.hint`, values)}
      options={options}
      {...answerProps}
    />
  );
}
