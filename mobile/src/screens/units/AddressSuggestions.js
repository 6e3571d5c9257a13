import { compact, uniq } from "es-toolkit";
import { useWatch } from "react-hook-form";
import Chip from "../../components/common/Chip";
import ChipRow from "../../components/common/ChipRow";
import { useAppStore } from "../../context/StoreContext";
import { selectActiveUnits } from "../../store/selectors";

/** Offers the other units' addresses, so that units of one property get the same spelling. */
export default function AddressSuggestions({ control, onSelect }) {
  const address = useWatch({ control, name: "address" });
  const addresses = uniq(compact(useAppStore(selectActiveUnits).map((unit) => unit.address)));
  if (address !== "" || addresses.length === 0) return null;

  return (
    <ChipRow>
      {addresses.map((suggestion) => (
        <Chip
          key={suggestion}
          icon="location-outline"
          label={suggestion}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ChipRow>
  );
}
