import { useMemo, useState } from "react";
import { useWatch } from "react-hook-form";
import Chip from "../../../components/common/Chip";
import OptionSheet from "../../../components/common/OptionSheet";
import ChipField from "../../../components/fields/ChipField";
import TextField from "../../../components/fields/TextField";
import { useAppStore } from "../../../context/StoreContext";
import { getInitials } from "../../../domain/initials";
import { NEW_CONTRACTOR_ID } from "../../../domain/recordForm";
import { findContractorByName, sortContractorsByLastJob } from "../../../domain/recordSuggestions";
import { t } from "../../../locales/i18n";
import { selectContractors, selectRecords } from "../../../store/selectors";

const MAX_CHIP_COUNT = 8;

const toOption = ({ id, name, trade }) => ({
  value: id,
  label: name,
  detail: trade,
  initials: getInitials(name),
});

/** Chips for the contractors used last, a sheet for the rest, and a name field for a new one. */
export default function ContractorField({ form: { control, setValue } }) {
  const contractors = useAppStore(selectContractors);
  const records = useAppStore(selectRecords);
  const [contractorId, typedName] = useWatch({ control, name: ["contractorId", "contractorName"] });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sortedContractors = useMemo(
    () => sortContractorsByLastJob(contractors, records),
    [contractors, records],
  );
  const chipContractors = sortedContractors.filter(
    ({ id }, index) => index < MAX_CHIP_COUNT || id === contractorId,
  );
  const existingContractor = findContractorByName(contractors, typedName);

  function selectContractor(id) {
    setValue("contractorId", id);
    setValue("isContractorChosen", true);
  }

  return (
    <>
      <ChipField
        control={control}
        name="contractorId"
        label={t("quickLog.contractor")}
        options={[
          { value: NEW_CONTRACTOR_ID, label: t("quickLog.newContractor"), icon: "add" },
          ...chipContractors.map(toOption),
        ]}
        isOptional
        leading={
          contractors.length > MAX_CHIP_COUNT && (
            <Chip
              label={t("quickLog.allContractors")}
              trailingIcon="chevron-down"
              onPress={() => setIsSheetOpen(true)}
            />
          )
        }
        onSelect={selectContractor}
      />
      {contractorId === NEW_CONTRACTOR_ID && (
        <TextField
          control={control}
          name="contractorName"
          label={t("quickLog.contractorName")}
          hint={
            existingContractor && t("quickLog.contractorExists", { name: existingContractor.name })
          }
          autoFocus={typedName === ""}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
        />
      )}
      {isSheetOpen && (
        <OptionSheet
          title={t("quickLog.contractor")}
          options={contractors.map(toOption)}
          value={contractorId}
          onSelect={selectContractor}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
