import { compact, partition, uniqBy } from "es-toolkit";
import { useState } from "react";
import ListRow from "../../components/common/ListRow";
import { mergeSource } from "../../import/choices";
import { t } from "../../locales/i18n";
import MergeSheet from "./MergeSheet";
import ReviewSection from "./ReviewSection";
import { summarizeNames } from "./summarizeNames";

const ICONS = { units: "home-outline", contractors: "people-outline" };

function summarizeTargets(summaries) {
  const targets = uniqBy(compact(summaries.map(({ target }) => target)), (target) => target.key);
  const [matchedTargets, newTargets] = partition(targets, (target) => Boolean(target.id));
  const lines = Object.entries({ new: newTargets, matched: matchedTargets })
    .filter(([, group]) => group.length > 0)
    .map(([kind, group]) =>
      t(`importing.names.${kind}`, { names: summarizeNames(group.map(({ name }) => name)) }),
    );
  return lines.join("\n") || t("importing.names.none");
}

function describeTarget({ source, target }, collection) {
  if (!target) return t("importing.names.none");
  if (target.key === source.key) return t(`importing.${collection}.new`);
  return t("importing.names.sameAs", { name: target.name });
}

/** Lists the file's units or contractors. Each can be merged into another spelling. */
export default function NamesSection({ collection, summaries, choices, onChange }) {
  const [selectedSummary, setSelectedSummary] = useState(null);

  return (
    <>
      <ReviewSection
        icon={ICONS[collection]}
        title={t(`importing.${collection}.title`)}
        subtitle={summarizeTargets(summaries)}
        items={summaries}
        renderItem={(summary) => (
          <ListRow
            key={summary.source.key}
            title={summary.source.name}
            subtitle={[
              describeTarget(summary, collection),
              t("common.recordCount", { count: summary.recordCount }),
            ].join(" · ")}
            onPress={() => setSelectedSummary(summary)}
          />
        )}
      />
      {selectedSummary && (
        <MergeSheet
          collection={collection}
          summary={selectedSummary}
          summaries={summaries}
          onSelect={(targetKey) =>
            onChange(mergeSource(choices, collection, selectedSummary.source.key, targetKey))
          }
          onClose={() => setSelectedSummary(null)}
        />
      )}
    </>
  );
}
