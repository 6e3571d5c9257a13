import { useState } from "react";
import Button from "../../../components/common/Button";
import FormScreen from "../../../components/common/FormScreen";
import Notice from "../../../components/common/Notice";
import TitleBar from "../../../components/common/TitleBar";
import { useDiscardConfirmation } from "../../../components/common/useDiscardConfirmation";
import ChipField from "../../../components/fields/ChipField";
import TextField from "../../../components/fields/TextField";
import { MAX_ATTACHMENT_COUNT } from "../../../domain/limits";
import { isDraftAttachment } from "../../../domain/recordDrafts";
import { STATUSES } from "../../../domain/recordOptions";
import { t } from "../../../locales/i18n";
import { listCategoryOptions } from "../categoryOptions";
import { useAttachmentPicker } from "../useAttachmentPicker";
import { useAttachments } from "../useAttachments";
import AttachmentsField from "./AttachmentsField";
import ContractorField from "./ContractorField";
import CostAndDateFields from "./CostAndDateFields";
import DetailsToggle from "./DetailsToggle";
import FormSection from "./FormSection";
import SplitFields from "./SplitFields";
import TaxFields from "./TaxFields";
import TitleField from "./TitleField";
import UnitField from "./UnitField";
import { useRecordForm } from "./useRecordForm";
import { useSectionScroll } from "./useSectionScroll";

// The fields that can have an error, in screen order.
const MAIN_FIELDS = ["unitId", "title", "cost", "contractorName"];
const DETAIL_FIELDS = ["notes", "splitUnitIds", "typedShares"];

export default function RecordForm({ draftForm, isRestored, onStartOver }) {
  const { recordId, initialRecord } = draftForm;
  const target = { recordId, isDraft: true };
  const attachments = useAttachments(target);
  const picker = useAttachmentPicker(target);
  const { form, units, isEditing, isExiting, saveRecord, flushDraft, discardDraft } = useRecordForm(
    draftForm,
    attachments,
  );
  const { control, setValue, handleSubmit } = form;
  const { scrollRef, contentRef, registerSection, scrollToSection } = useSectionScroll();
  const confirmDiscard = useDiscardConfirmation();
  const [areDetailsOpen, setAreDetailsOpen] = useState(initialRecord !== null);

  function openDetailsAt(name) {
    setAreDetailsOpen(true);
    scrollToSection(name);
  }

  function showErrors(errors) {
    if (DETAIL_FIELDS.some((name) => errors[name])) setAreDetailsOpen(true);
    scrollToSection([...MAIN_FIELDS, ...DETAIL_FIELDS].find((name) => errors[name]));
  }

  async function submitRecord(submission) {
    // Another phone can add attachments to the record while this form is open.
    if (attachments.length > MAX_ATTACHMENT_COUNT && attachments.some(isDraftAttachment)) {
      picker.setErrorCode("limitReached");
      scrollToSection("attachments");
      return;
    }
    await saveRecord(submission);
  }

  function pickAttachment(source) {
    flushDraft();
    picker.pickFrom(source, "photo");
  }

  async function startOver() {
    if (!(await confirmDiscard())) return;
    await discardDraft();
    onStartOver();
  }

  return (
    <FormScreen
      scrollRef={scrollRef}
      titleBar={
        <TitleBar
          leading="close"
          title={t(isEditing ? "quickLog.editTitle" : "common.logRepair")}
        />
      }
      footer={
        <>
          {initialRecord && !isEditing && (
            <Notice message={t("quickLog.recordDeleted")} isAnnounced />
          )}
          <Button
            label={t(isEditing ? "quickLog.saveChanges" : "quickLog.saveNew")}
            disabled={isExiting || picker.busySource !== null}
            onPress={handleSubmit(submitRecord, showErrors)}
          />
        </>
      }
    >
      <FormSection ref={contentRef}>
        {isRestored && (
          <Notice
            tone="brand"
            icon="time-outline"
            message={t("draft.restored")}
            action={{ label: t("draft.startOver"), onPress: startOver }}
          />
        )}
        <FormSection ref={registerSection("unitId")}>
          <UnitField
            control={control}
            units={units}
            onShowSplit={() => openDetailsAt("splitUnitIds")}
          />
        </FormSection>
        <FormSection ref={registerSection("title")}>
          <TitleField
            form={form}
            hasSuggestions={!initialRecord}
            autoFocus={!initialRecord && !isRestored}
          />
        </FormSection>
        <FormSection ref={registerSection("cost")}>
          <CostAndDateFields control={control} />
        </FormSection>
        <FormSection ref={registerSection("attachments")}>
          <AttachmentsField
            target={target}
            attachments={attachments}
            picker={picker}
            onPick={pickAttachment}
          />
        </FormSection>
        <ChipField
          control={control}
          name="category"
          label={t("quickLog.category")}
          options={listCategoryOptions()}
          onSelect={() => setValue("isCategoryChosen", true)}
        />
        <FormSection ref={registerSection("contractorName")}>
          <ContractorField form={form} />
        </FormSection>
        <FormSection ref={registerSection("details")}>
          <DetailsToggle
            control={control}
            isOpen={areDetailsOpen}
            onPress={() => (areDetailsOpen ? setAreDetailsOpen(false) : openDetailsAt("details"))}
          />
        </FormSection>
        {areDetailsOpen && (
          <>
            <ChipField
              control={control}
              name="status"
              label={t("quickLog.status")}
              options={STATUSES.map((value) => ({ value, label: t(`status.${value}`) }))}
              isWrapped
            />
            <FormSection ref={registerSection("notes")}>
              <TextField
                control={control}
                name="notes"
                label={t("quickLog.notes")}
                placeholder={t("quickLog.notesPlaceholder")}
                multiline
              />
            </FormSection>
            <TaxFields form={form} />
            {!initialRecord && (
              <SplitFields form={form} units={units} registerSection={registerSection} />
            )}
          </>
        )}
      </FormSection>
    </FormScreen>
  );
}
