import { compact, uniqBy } from "es-toolkit";
import OptionSheet from "../../components/common/OptionSheet";
import { useAppStore } from "../../context/StoreContext";
import { compareByName } from "../../domain/ordering";
import { createExistingTarget, NO_TARGET_KEY } from "../../import/matchNames";
import { t } from "../../locales/i18n";

const MAX_NEIGHBOR_COUNT = 75;

// A bank statement can have thousands of payees, and other spellings of a name sort close to it.
function listNeighbors(targets, source) {
  const index = targets.filter((target) => compareByName(target, source) < 0).length;
  return targets
    .sort(compareByName)
    .slice(Math.max(0, index - MAX_NEIGHBOR_COUNT), index + MAX_NEIGHBOR_COUNT);
}

/** Picks the unit or contractor that gets the records of one name in the file. */
export default function MergeSheet({ collection, summary, summaries, onSelect, onClose }) {
  const existingRows = useAppStore((state) => state[collection]);
  const { source, target } = summary;
  const otherTargets = uniqBy(
    compact([
      ...Array.from(existingRows.values(), createExistingTarget),
      ...summaries.map((other) => other.target),
    ]),
    ({ key }) => key,
  ).filter(({ key }) => key !== source.target.key);

  const options = [source.target, ...listNeighbors(otherTargets, source)].map(({ key, name }) => ({
    value: key,
    label:
      key === source.key ? t(`importing.${collection}.new`) : t("importing.names.sameAs", { name }),
  }));
  if (collection === "contractors") {
    options.splice(1, 0, { value: NO_TARGET_KEY, label: t("importing.names.none") });
  }

  return (
    <OptionSheet
      title={t(`importing.${collection}.mergeTitle`, { name: source.name })}
      options={options}
      value={target?.key ?? NO_TARGET_KEY}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
