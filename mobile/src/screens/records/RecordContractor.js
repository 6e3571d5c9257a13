import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import IconButton from "../../components/common/IconButton";
import ListRow from "../../components/common/ListRow";
import { useOpenUrl } from "../../context/useOpenUrl";
import { getContactUrls } from "../../domain/contactUrls";
import { getInitials } from "../../domain/initials";
import { t } from "../../locales/i18n";
import { spacing } from "../../styles/tokens";

export default function RecordContractor({ contractor }) {
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const { id, name, trade } = contractor;
  const callUrl = getContactUrls(contractor).call;

  return (
    <View style={styles.row}>
      <View style={styles.contractor}>
        <ListRow
          initials={getInitials(name)}
          title={name}
          subtitle={trade ?? t("recordDetail.contractor")}
          trailing={callUrl ? false : undefined}
          onPress={() => navigation.navigate("ContractorDetail", { contractorId: id })}
        />
      </View>
      {callUrl && (
        <IconButton
          icon="call-outline"
          label={t("recordDetail.call", { name })}
          onPress={() => openUrl(callUrl)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
  contractor: { flex: 1 },
});
