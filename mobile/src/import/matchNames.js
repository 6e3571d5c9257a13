// A source is a unit or contractor as the file spells it. Its target is the row that its records
// get: `{key, id, name}` for an existing row, or `{key, name, fields}` for one to create.
import { compact, memoize, uniqBy } from "es-toolkit";
import { groupToMap } from "../domain/groupToMap";
import { MAX_TEXT_LENGTH, MAX_UNIT_NAME_LENGTH } from "../domain/limits";
import { foldText, truncateCodePoints } from "../domain/text";

const PLACEHOLDER_NAME = /^([-–—?]*|n\/a|none|unknown|tbd)$/i;

/** The value of a merge that leaves the records of a source with no contractor. */
export const NO_TARGET_KEY = "none";

/** Returns a comparison key that ignores case, accents, spacing and a final period. */
export function getNameKey(name) {
  return foldText(name.normalize("NFKC")).replace(/ |\.$/g, "");
}

export function createExistingTarget({ id, name }) {
  return { key: `existing:${id}`, id, name };
}

function createNewTarget(sourceKey, fields) {
  return { key: sourceKey, name: fields.name, fields };
}

function limitText(text, maxLength) {
  return truncateCodePoints(text, maxLength).trim();
}

function groupByNameKey(items) {
  return groupToMap([...items], (item) => getNameKey(item.name));
}

/** "14 Alder St." and "14 Alder Street, Portland" are one address, and a missing one matches any. */
function isCompatibleAddress(first, second) {
  const [firstKey, secondKey] = [first, second].map((address) =>
    getNameKey(address ?? "").replace(/[.,]/g, ""),
  );
  return firstKey.startsWith(secondKey) || secondKey.startsWith(firstKey);
}

/** Returns a function from a contractor's name to its source, or to null when it names no one. */
export function createContractorMatcher(existingContractors) {
  const existingByName = groupByNameKey(existingContractors.values());
  const getSource = memoize(
    (name) => {
      const key = `source:${getNameKey(name)}`;
      const [existing] = existingByName.get(getNameKey(name)) ?? [];
      const target = existing ? createExistingTarget(existing) : createNewTarget(key, { name });
      return { key, name, target };
    },
    { getCacheKey: getNameKey },
  );
  return memoize((name) =>
    PLACEHOLDER_NAME.test(name) ? null : getSource(limitText(name, MAX_TEXT_LENGTH)),
  );
}

/**
 * Returns a function from each of `fileUnits` (`{name, address}`) to its source. A name that occurs
 * at several addresses is several units, each with its address in its name.
 */
export function createUnitMatcher(fileUnits, existingUnits) {
  const getSpelling = ({ name, address }) => `${name}\n${address}`;
  const getIdentity = ({ name, address }) => `${getNameKey(name)} ${getNameKey(address)}`;
  const addressedUnits = uniqBy(fileUnits, getSpelling).filter((unit) => unit.address);
  const addressedByName = groupByNameKey(uniqBy(addressedUnits, getIdentity));
  const existingByName = groupByNameKey(existingUnits.values());
  const listExisting = (name) => existingByName.get(getNameKey(name)) ?? [];
  const listAddressed = (name) => addressedByName.get(getNameKey(name)) ?? [];

  const getSource = memoize(
    (unit) => {
      const key = `source:${getIdentity(unit)}`;
      const plainName = limitText(unit.name, MAX_UNIT_NAME_LENGTH);
      const fullName = limitText(
        compact([unit.name, unit.address]).join(", "),
        MAX_UNIT_NAME_LENGTH,
      );
      const isNameShared = listAddressed(unit.name).length > 1;
      const existing = [
        ...listExisting(fullName),
        ...listExisting(plainName).filter((other) => !isNameShared || other.address),
      ].find((other) => isCompatibleAddress(other.address, unit.address));

      const isNameTaken = !existing && listExisting(plainName).length > 0;
      const name = isNameShared || isNameTaken ? fullName : plainName;
      const address = limitText(unit.address, MAX_TEXT_LENGTH) || null;
      const target = existing
        ? createExistingTarget(existing)
        : createNewTarget(key, { name, address });
      return { key, name, target };
    },
    { getCacheKey: getIdentity },
  );

  return memoize(
    (unit) => {
      const sameNameUnits = listAddressed(unit.name);
      return getSource(!unit.address && sameNameUnits.length === 1 ? sameNameUnits[0] : unit);
    },
    { getCacheKey: getSpelling },
  );
}

/**
 * Returns a function from a source to its target after the landlord's `merges`, an object from a
 * source's key to the key of another source, of an existing row's target, or NO_TARGET_KEY.
 */
export function createTargetResolver(sources, existingRows, merges) {
  const targets = new Map([[NO_TARGET_KEY, null]]);
  for (const target of [...existingRows.values()].map(createExistingTarget)) {
    targets.set(target.key, target);
  }
  for (const source of compact(sources)) targets.set(source.key, source.target);

  return (source) => {
    if (!source) return null;
    return targets.has(merges[source.key]) ? targets.get(merges[source.key]) : source.target;
  };
}
