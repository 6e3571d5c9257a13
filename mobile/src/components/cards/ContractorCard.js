import { memo } from "react";
import { getInitials } from "../../domain/initials";
import { t } from "../../locales/i18n";
import BadgeRow from "../common/BadgeRow";
import Divider from "../common/Divider";
import IconCaption from "../common/IconCaption";
import ListRow from "../common/ListRow";
import Surface from "../common/Surface";
import SyncBadge from "../common/SyncBadge";
import TrailingAmount from "../common/TrailingAmount";

function ContractorCard({ contractor, totalCents, onPress }) {
  const { name, trade, phone, email, syncState } = contractor;

  return (
    <Surface onPress={() => onPress(contractor)}>
      <ListRow
        initials={getInitials(name)}
        title={name}
        subtitle={trade}
        trailing={<TrailingAmount cents={totalCents} caption={t("contractors.paid")} />}
      />
      {Boolean(phone || email) && <Divider />}
      {Boolean(phone) && <IconCaption icon="call-outline" text={phone} numberOfLines={1} />}
      {Boolean(email) && <IconCaption icon="mail-outline" text={email} numberOfLines={1} />}
      {syncState === "failed" && (
        <BadgeRow>
          <SyncBadge syncState={syncState} />
        </BadgeRow>
      )}
    </Surface>
  );
}

export default memo(ContractorCard);
